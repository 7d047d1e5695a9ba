import type { ReactElement } from 'react';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { QueryBody } from '@/components/shell/QueryBody';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import type { CombinedQuery } from '@/hooks/festival/festivalQueries';

interface PendingDocumentScreenProps {
  title: string;
  query: CombinedQuery<unknown>;
}

/** Stands for a receipt or report while it is loading, or shows why it could not be loaded. */
export function PendingDocumentScreen({ title, query }: PendingDocumentScreenProps): ReactElement {
  return (
    <FestivalScreen title={title}>
      <QueryBody query={query} skeleton={<SkeletonBlock height={320} />}>
        {() => null}
      </QueryBody>
    </FestivalScreen>
  );
}
