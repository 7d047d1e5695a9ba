import { formatGuestCode } from '@wimpel/domain/guests/guestCodes';
import { getOrderByGuestCode } from '@wimpel/domain/guests/unpaidGuestOrders';
import type { OrderState } from '@wimpel/domain/orders/orderState';
import { getWaitingMinutes } from '@wimpel/domain/serving/buildBoard';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScanner } from '@/components/scanning/CodeScanner';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { Badge } from '@/components/ui/Badge';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { BAR_MAX_SCALE } from '@/constants/theme';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { usePayableGuestOrders } from '@/hooks/guests/usePayableGuestOrders';
import { useFormatMoney } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { formatQuantities } from '@/utils/formatQuantities';

function GuestOrderRow({ state: { order, dueCents }, nowMs }: { state: OrderState; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return (
    <ListRow
      title={formatGuestCode(order.guestCode ?? '')}
      subtitle={formatQuantities(order.lines)}
      footnote={
        <>
          <Badge tone="blue" label={t('common.table', { tableNo: order.tableNo })} />
          <Badge tone="gray" label={t('common.minutes', { minutes: getWaitingMinutes(order.createdAt, nowMs) })} />
        </>
      }
      trailing={<Text variant="heading">{formatMoney(dueCents)}</Text>}
      onPress={() => router.navigate(`/guest-orders/${order.id}`)}
    />
  );
}

export function GuestOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const allOrders = useFestivalView((view) => view.orders);
  const payableOrders = usePayableGuestOrders();
  const [isScanning, setIsScanning] = useState(false);

  function openByCode(text: string): void {
    const { order } = getOrderByGuestCode(allOrders, text);
    setIsScanning(false);
    router.navigate(`/guest-orders/${order.id}`);
  }

  return (
    <FestivalScreen title={t('guests.orders')}>
      {payableOrders.length === 0 ? (
        <EmptyState icon="qr-code" title={t('guests.noneWaiting')} message={t('guests.noneWaitingHint')} />
      ) : (
        <SectionListBody
          sections={[{ key: 'waiting', title: t('guests.waiting'), items: payableOrders }]}
          getKey={({ order }) => order.id}
          renderRow={(state) => <GuestOrderRow state={state} nowMs={nowMs} />}
        />
      )}
      <BottomBar>
        <Button icon="scan" label={t('guests.find')} maxScale={BAR_MAX_SCALE} onPress={() => setIsScanning(true)} />
      </BottomBar>
      {isScanning && (
        <Sheet title={t('guests.findTitle')} onClose={() => setIsScanning(false)}>
          <CodeScanner hint={t('guests.scanHint')} label={t('guests.code')} onSubmit={openByCode} />
        </Sheet>
      )}
    </FestivalScreen>
  );
}
