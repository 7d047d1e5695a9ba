import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { goBack } from '@/components/shell/goBack';
import { useQueueBanner } from '@/components/sync/useQueueBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice, type NoticeTone } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useOffers, type Offers } from '@/hooks/plans/useOffers';
import { usePlanActions, type PlanActions, type PlanOutcome } from '@/hooks/plans/usePlanActions';
import { usePlanStatus } from '@/hooks/plans/usePlanStatus';
import { CurrentPlanCard } from './CurrentPlanCard';
import { OfferList } from './OfferList';
import { OwnedPlans } from './OwnedPlans';

const TONE_BY_OUTCOME: Record<PlanOutcome, NoticeTone> = {
  unlocked: 'green',
  saved: 'green',
  restored: 'green',
  pending: 'amber',
  unconfirmed: 'amber',
  awaitingComputer: 'amber',
  cancelled: 'blue',
};

/** After these the buy button gives way to "Done", so that nobody pays twice by accident. */
const FINAL_OUTCOMES: PlanOutcome[] = ['unlocked', 'saved', 'pending', 'unconfirmed', 'awaitingComputer'];

function PlanFooter({ offers, actions }: { offers: Offers; actions: PlanActions }): ReactElement {
  const { t } = useTranslation();
  const { selected, activatesNow } = offers;
  const { outcome, error, isBusy, runAction } = actions;
  const isFinal = outcome !== undefined && FINAL_OUTCOMES.includes(outcome);

  return (
    <>
      <ErrorNotice error={error} />
      {outcome && <Notice tone={TONE_BY_OUTCOME[outcome]} message={t(`plans.outcomes.${outcome}`)} />}
      {isFinal && <Button label={t('common.done')} onPress={goBack} />}
      {!isFinal && selected && (
        <Button
          label={t('plans.buy', { price: selected.displayPrice })}
          isLoading={isBusy}
          onPress={() => runAction({ type: 'purchase', plan: selected.productId, activatesNow })}
        />
      )}
    </>
  );
}

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const queueBanner = useQueueBanner();
  const { name } = useFestival();
  const { unlock } = usePlanStatus();
  const offers = useOffers();
  const actions = usePlanActions();
  const hasFooter = Boolean(offers.selected ?? actions.outcome ?? actions.error);

  return (
    <FestivalScreen title={t('plans.title')} subtitle={name} banner={queueBanner && <Banner {...queueBanner} />}>
      <ScrollBody footer={hasFooter && <PlanFooter offers={offers} actions={actions} />}>
        <CurrentPlanCard />
        <OwnedPlans actions={actions} />
        <Section title={t(unlock ? 'plans.buyMore' : 'plans.choose')}>
          <OfferList offers={offers} actions={actions} />
        </Section>
        <Button
          variant="plain"
          label={t('plans.restore')}
          isDisabled={actions.isBusy}
          onPress={() => actions.runAction({ type: 'restore' })}
        />
      </ScrollBody>
    </FestivalScreen>
  );
}
