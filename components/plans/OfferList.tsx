import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { Offers } from '@/hooks/plans/useOffers';
import type { PlanActions } from '@/hooks/plans/usePlanActions';
import { getErrorMessage } from '@/utils/getErrorMessage';
import { OfferCard } from './OfferCard';
import { PurchaseSummary } from './PurchaseSummary';

const OFFER_CARD_HEIGHT = 108;

interface OfferListProps {
  offers: Offers;
  actions: PlanActions;
}

export function OfferList({ offers, actions }: OfferListProps): ReactElement {
  const { t } = useTranslation();

  if (offers.error) return <RetryNotice message={getErrorMessage(offers.error, t)} onRetry={offers.reloadPrices} />;
  if (!offers.selected) {
    return (
      <Skeleton>
        <SkeletonBlock height={OFFER_CARD_HEIGHT} />
        <SkeletonBlock height={OFFER_CARD_HEIGHT} />
      </Skeleton>
    );
  }
  return (
    <>
      <Column role="radiogroup" gap="md">
        {offers.prices.map((price) => (
          <OfferCard
            key={price.productId}
            price={price}
            isSelected={price === offers.selected}
            isDisabled={actions.isBusy}
            onPress={() => {
              offers.selectPlan(price.productId);
              actions.clearOutcome();
            }}
          />
        ))}
      </Column>
      <PurchaseSummary offers={offers} price={offers.selected} />
    </>
  );
}
