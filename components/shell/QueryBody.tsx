import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';

interface QueryBodyProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  /** Blocks in the shape of the content. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The body of a screen that needs a server response: a skeleton, the error with a retry, or the content. */
export function QueryBody<Data>({
  query,
  skeleton = <SkeletonRows rowCount={4} />,
  children,
}: QueryBodyProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <ScrollBody>
      <Skeleton>{skeleton}</Skeleton>
    </ScrollBody>
  );
}
