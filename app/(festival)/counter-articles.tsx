import type { ReactElement } from 'react';
import { ArticleFilterScreen } from '@/components/counter/ArticleFilterScreen';
import { AccessGate } from '@/components/shell/AccessGate';

export default function CounterArticlesRoute(): ReactElement {
  return (
    <AccessGate permission="serveOrders">
      <ArticleFilterScreen />
    </AccessGate>
  );
}
