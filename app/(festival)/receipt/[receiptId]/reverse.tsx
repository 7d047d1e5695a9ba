import type { ReactElement } from 'react';
import { ReceiptRoute } from '@/components/receipts/ReceiptRoute';
import { ReversalScreen } from '@/components/receipts/ReversalScreen';

export default function ReversalRoute(): ReactElement {
  return <ReceiptRoute screen={ReversalScreen} />;
}
