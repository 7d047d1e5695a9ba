import type { ReactElement } from 'react';
import { ReceiptRoute } from '@/components/receipts/ReceiptRoute';
import { ReceiptScreen } from '@/components/receipts/ReceiptScreen';

export default function ReceiptViewRoute(): ReactElement {
  return <ReceiptRoute screen={ReceiptScreen} />;
}
