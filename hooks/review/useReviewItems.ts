import type { ReviewItem } from '@wimpel/domain/review/reviewItem';
import { useState } from 'react';
import { useLiveQuery, type CombinedQuery } from '@/hooks/cash/cashQueries';
import { useCommit } from '@/hooks/festival/useCommit';
import { useAction } from '@/hooks/useAction';
import { fetchReviewItems } from '@/services/api/cashApi';

interface ReviewState extends CombinedQuery<ReviewItem[]> {
  markReviewed: (itemKey: string) => void;
}

export function useReviewItems(): ReviewState {
  const commit = useCommit();
  const { data, error, refetch } = useLiveQuery(['reviewItems'], fetchReviewItems);
  const [reviewedKeys, setReviewedKeys] = useState<string[]>([]);

  const markReviewed = useAction(async (itemKey: string) => {
    await commit(({ createId }) => [{ type: 'review', id: createId(), itemKey }]);
    setReviewedKeys((keys) => [...keys, itemKey]);
  });

  return { data: data?.filter(({ key }) => !reviewedKeys.includes(key)), error, refetch, markReviewed };
}
