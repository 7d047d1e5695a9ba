import type { ReviewItem } from '@wimpel/domain/review/reviewItem';
import { filterRecords } from '@wimpel/domain/sync/records';
import { useState } from 'react';
import { useLiveQuery, type CombinedQuery } from '@/hooks/festival/festivalQueries';
import { useCommit } from '@/hooks/festival/useCommit';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useAction } from '@/hooks/useAction';
import { fetchReviewItems } from '@/services/api/cashApi';

interface ReviewState extends CombinedQuery<ReviewItem[]> {
  markReviewed: (itemKey: string) => void;
}

export function useReviewItems(): ReviewState {
  const commit = useCommit();
  const { data, error, refetch } = useLiveQuery(['reviewItems'], fetchReviewItems);
  const [reviewedKeys, setReviewedKeys] = useState<string[]>([]);

  const queuedReceipts = useFestivalView((view) => view.queue).flatMap(({ records }) =>
    filterRecords(records, 'receipt'),
  );

  // The node lists an item until its refund is uploaded, which must not invite a second refund.
  const isRefunded = (item: ReviewItem): boolean =>
    'refund' in item && queuedReceipts.some(({ reversal }) => reversal?.receiptId === item.refund.receiptId);

  const markReviewed = useAction(async (itemKey: string) => {
    await commit(({ createId }) => [{ type: 'review', id: createId(), itemKey }]);
    setReviewedKeys((keys) => [...keys, itemKey]);
  });

  return {
    data: data?.filter((item) => !reviewedKeys.includes(item.key) && !isRefunded(item)),
    error,
    refetch,
    markReviewed,
  };
}
