import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { LeaderRow } from '@/components/ui/LeaderRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { Offers } from '@/hooks/plans/useOffers';
import { usePlanStatus } from '@/hooks/plans/usePlanStatus';
import { useLanguage } from '@/hooks/useLanguage';
import type { StorePrice } from '@/types/entitlements';

interface PurchaseSummaryProps {
  offers: Offers;
  price: StorePrice;
}

function PriceRows({ offers, price }: PurchaseSummaryProps): ReactElement {
  const { t } = useTranslation();
  const currencyFormat = new Intl.NumberFormat(useLanguage(), { style: 'currency', currency: price.currency });
  const annualPrice = offers.findPrice('annual_plan');
  const ticketPrice = offers.findPrice('festival_ticket');
  if (price.productId !== 'annual_plan_upgrade' || !annualPrice || !ticketPrice) {
    return <LeaderRow label={t(`plans.names.${price.productId}`)} amount={price.displayPrice} />;
  }

  // A store rounds converted prices, so in some countries the difference is not exactly the ticket's price.
  const difference = currencyFormat.format(annualPrice.amount - price.amount);
  const credit = difference === currencyFormat.format(ticketPrice.amount) ? ticketPrice.displayPrice : difference;
  return (
    <>
      <LeaderRow label={t('plans.names.annual_plan')} amount={annualPrice.displayPrice} />
      <LeaderRow label={t('plans.ticketCredit')} amount={`−${credit}`} amountColor="green" />
    </>
  );
}

export function PurchaseSummary({ offers, price }: PurchaseSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { unlock } = usePlanStatus();
  const isUpgrade = price.productId === 'annual_plan_upgrade';
  const startHint = t(unlock ? 'plans.startsAfterUnlock' : 'plans.startsToday');

  return (
    <Card>
      <PriceRows offers={offers} price={price} />
      {!isUpgrade && (
        <SwitchRow
          title={t('plans.startNow')}
          subtitle={offers.activatesNow ? startHint : t('plans.notStarted')}
          value={offers.activatesNow}
          onChange={offers.setActivatesNow}
        />
      )}
      <Divider />
      <Row wraps justify="space-between">
        <Text variant="heading">{t('plans.total')}</Text>
        <Text variant="amount">{price.displayPrice}</Text>
      </Row>
      <Text variant="caption" color="muted">
        {t('plans.oneTimePayment')}
      </Text>
    </Card>
  );
}
