import { getReceiptPath } from '@wimpel/domain/guests/guestLinks';
import type { Receipt } from '@wimpel/domain/receipts/receipt';
import type { Stamped } from '@wimpel/domain/sync/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/ui/ActionTile';
import { Notice } from '@/components/ui/Notice';
import { QrCode } from '@/components/ui/QrCode';
import { Sheet } from '@/components/ui/Sheet';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useGuestNode } from '@/hooks/guests/useGuestNode';
import { GuestNodeField } from './GuestNodeField';

/** Shows the QR code of the digital receipt. It needs neither a connection nor the `qr` module. */
export function GuestReceiptTile({ receipt }: { receipt: Stamped<Receipt> }): ReactElement {
  const { t } = useTranslation();
  const { clubId } = useFestivalContext();
  const node = useGuestNode();
  const isQueued = useFestivalView((view) => view.queue.some(({ id }) => id === receipt.operationId));
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ActionTile icon="qr-code-outline" label={t('guests.receiptQr')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('guests.receiptTitle')} subtitle={t('guests.receiptHint')} onClose={() => setIsOpen(false)}>
          <QrCode value={node.url + getReceiptPath(clubId, receipt.id)} label={t('guests.receiptQrLabel')} />
          {isQueued && <Notice tone="amber" message={t('guests.receiptOffline')} />}
          <GuestNodeField node={node} />
        </Sheet>
      )}
    </>
  );
}
