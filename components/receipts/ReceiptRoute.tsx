import { idSchema } from '@wimpel/domain/common/schemas';
import type { ReceiptDetails } from '@wimpel/domain/receipts/receiptDetails';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessGate } from '@/components/shell/AccessGate';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useReceipt } from '@/hooks/receipts/useReceipt';
import { PendingDocumentScreen } from './PendingDocumentScreen';

interface ReceiptRouteProps {
  screen: ComponentType<ReceiptDetails>;
}

function ReceiptLoader({ screen: LoadedScreen, receiptId }: ReceiptRouteProps & { receiptId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useReceipt(receiptId);
  return query.data ? (
    <LoadedScreen {...query.data} />
  ) : (
    <PendingDocumentScreen title={t('receipts.title')} query={query} />
  );
}

/** Renders `screen` for the receipt in the URL. */
export function ReceiptRoute({ screen }: ReceiptRouteProps): ReactElement {
  const { data: receiptId } = idSchema.safeParse(useLocalSearchParams().receiptId);
  if (!receiptId) return <NotFoundScreen />;
  return (
    <AccessGate permission="takeCash">
      <ReceiptLoader key={receiptId} screen={screen} receiptId={receiptId} />
    </AccessGate>
  );
}
