import type { GuestMenu } from '@wimpel/domain/guests/guestMenu';
import type { GuestOrderSummary } from '@wimpel/domain/guests/summarizeGuestOrder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { LeaderRow } from '@/components/ui/LeaderRow';
import { Notice } from '@/components/ui/Notice';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { BAR_MAX_SCALE } from '@/constants/theme';
import { useFormatMoney } from '@/hooks/useLanguage';
import { useGuestOrder } from '../hooks/guestQueries';
import { openMenu } from '../hooks/useRoute';
import { useTexts } from '../hooks/useTexts';
import { BackHeader } from './BackHeader';
import { OrderStatusCard } from './OrderStatusCard';
import { Page } from './Page';
import { PendingContent } from './PendingScreen';
import { TotalRow } from './TotalRow';

function CodeCard({ order }: { order: GuestOrderSummary }): ReactElement {
  const texts = useTexts();
  return (
    <Card>
      <Column gap="none" align="center">
        <Text variant="caption" color="muted">
          {texts.orderCode}
        </Text>
        <Text variant="display">{order.code}</Text>
      </Column>
      {order.status === 'awaitingPayment' && (
        <Column align="center">
          <QrCode value={order.code} label={texts.orderQrCode} size={168} />
          <Badge tone="amber" icon="time" label={texts.formatValidity(order.remainingMinutes)} />
        </Column>
      )}
    </Card>
  );
}

function LinesCard({ order }: { order: GuestOrderSummary }): ReactElement {
  const { t } = useTranslation();
  const texts = useTexts();
  const formatMoney = useFormatMoney();
  const { tableNo, lines, receiptPath } = order;
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('common.table', { tableNo })}
      </Text>
      {lines.map(({ id, name, qty, note, totalCents }) => (
        <Column key={id} gap="none">
          <LeaderRow label={`${qty} × ${name}`} amount={formatMoney(totalCents)} />
          {note !== null && (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          )}
        </Column>
      ))}
      {receiptPath !== null && (
        <Button
          variant="secondary"
          icon="receipt"
          label={texts.showReceipt}
          onPress={() => location.assign(receiptPath)}
        />
      )}
    </Card>
  );
}

export function OrderScreen({ menu, token }: { menu: GuestMenu; token: string }): ReactElement {
  const texts = useTexts();
  const { data: order, error, refetch } = useGuestOrder(token);
  const footer =
    order?.status === 'awaitingPayment' ? (
      <TotalRow label={texts.toPay} cents={order.totalCents} />
    ) : (
      order &&
      menu.isOrderingOpen && <Button icon="add" label={texts.newOrder} maxScale={BAR_MAX_SCALE} onPress={openMenu} />
    );

  return (
    <Page header={<BackHeader subtitle={menu.festivalName} />} footer={footer} legalLinks={menu.legalLinks}>
      {order ? (
        <>
          {error && <Notice tone="amber" message={texts.outdated} />}
          <OrderStatusCard status={order.status} />
          {order.status !== 'expired' && <CodeCard order={order} />}
          {order.lines.length > 0 && <LinesCard order={order} />}
        </>
      ) : (
        <PendingContent error={error} onRetry={refetch} />
      )}
    </Page>
  );
}
