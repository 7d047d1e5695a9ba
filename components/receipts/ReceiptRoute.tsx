import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { AccessGate } from '@/components/shell/AccessGate';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useReceipt, type ReceiptDetails } from '@/hooks/receipts/useReceipt';

/** Renders `screen` for the receipt in the URL. */
export function ReceiptRoute({ screen: ReceiptScreen }: { screen: ComponentType<ReceiptDetails> }): ReactElement {
  const details = useReceipt(useLocalSearchParams<{ receiptId: string }>().receiptId);
  if (!details) return <NotFoundScreen />;
  return (
    <AccessGate permission="takeCash">
      <ReceiptScreen {...details} />
    </AccessGate>
  );
}
