import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCard } from '@/components/ui/EmptyState';
import { getErrorStateProps } from '@/components/ui/ErrorState';
import { Column, Row } from '@/components/ui/Layout';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

/** A skeleton or an error within scrolling content, so that the controls above it stay usable. */
export function PendingReport({ query }: { query: Pick<UseQueryResult, 'error' | 'refetch'> }): ReactElement {
  const { t } = useTranslation();
  if (query.error) return <EmptyCard {...getErrorStateProps({ error: query.error, onRetry: query.refetch }, t)} />;
  return (
    <Skeleton>
      <Row>
        <Column fills>
          <SkeletonBlock height={96} />
        </Column>
        <Column fills>
          <SkeletonBlock height={96} />
        </Column>
      </Row>
      <SkeletonBlock height={260} />
      <SkeletonBlock height={160} />
    </Skeleton>
  );
}
