import type { ReceiptLayout } from '@wimpel/domain/receipts/buildReceiptLayout';
import type { Receipt } from '@wimpel/domain/receipts/receipt';
import type { Stamped } from '@wimpel/domain/sync/records';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrintReceiptTile } from '@/components/printing/PrintButtons';
import { GuestReceiptTile } from '@/components/guests/GuestReceiptTile';
import { ActionTile } from '@/components/ui/ActionTile';
import { Row } from '@/components/ui/Layout';
import { useShareReceipt } from '@/hooks/receipts/useShareReceipt';

export interface ReceiptActionProps {
  receipt: Stamped<Receipt>;
  layout: ReceiptLayout;
}

function ShareReceiptTile({ layout }: ReceiptActionProps): ReactElement {
  const { t } = useTranslation();
  return <ActionTile icon="share-outline" label={t('receipts.share')} onPress={useShareReceipt(layout)} />;
}

/** Each renders an `ActionTile`, or `null` where its action is not available. */
const ACTION_TILES: ComponentType<ReceiptActionProps>[] = [GuestReceiptTile, PrintReceiptTile, ShareReceiptTile];

/** The ways to hand a receipt to the guest. */
export function ReceiptActions(props: ReceiptActionProps): ReactElement {
  return (
    <Row wraps align="stretch">
      {ACTION_TILES.map((ReceiptTile, index) => (
        <ReceiptTile key={index} {...props} />
      ))}
    </Row>
  );
}
