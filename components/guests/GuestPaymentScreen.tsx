import { formatGuestCode } from '@wimpel/domain/guests/guestCodes';
import { getRemainingMinutes } from '@wimpel/domain/guests/unpaidGuestOrders';
import type { OrderState } from '@wimpel/domain/orders/orderState';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeductionSheet, type DeductionKind } from '@/components/payment/DeductionSheet';
import { Deductions } from '@/components/payment/Deductions';
import { PaymentLayout } from '@/components/payment/PaymentLayout';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useGuestPayment } from '@/hooks/guests/useGuestPayment';
import { useNow } from '@/hooks/useNow';
import { GuestOrderLine } from './GuestOrderLine';
import { GuestTableSheet } from './GuestTableSheet';

export function GuestPaymentScreen({ state }: { state: OrderState }): ReactElement {
  const { t } = useTranslation();
  const { quantities, tableNo, payment, setQty, setTableNo } = useGuestPayment(state);
  const isExpired = getRemainingMinutes(state, useNow()) === 0;
  const [sheet, setSheet] = useState<DeductionKind | 'table' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <FestivalScreen
      title={formatGuestCode(state.order.guestCode ?? '')}
      subtitle={`${t('common.table', { tableNo })} · ${t('guests.order')}`}
      actions={<IconButton icon="swap-horizontal" label={t('guests.changeTable')} onPress={() => setSheet('table')} />}
    >
      <PaymentLayout payment={payment}>
        {isExpired && <Notice tone="amber" message={t('guests.expired')} />}
        <ListCard>
          {quantities.map(({ line, qty }) => (
            <GuestOrderLine key={line.id} line={line} qty={qty} onChange={(value) => setQty(line.id, value)} />
          ))}
        </ListCard>
        <Deductions payment={payment} onAdd={setSheet} />
      </PaymentLayout>
      {sheet === 'table' && <GuestTableSheet onSelect={setTableNo} onClose={closeSheet} />}
      {(sheet === 'deposit' || sheet === 'voucher') && (
        <DeductionSheet kind={sheet} payment={payment} onClose={closeSheet} />
      )}
    </FestivalScreen>
  );
}
