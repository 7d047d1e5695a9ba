import { formatDate } from '@wimpel/domain/formatting/formatDates';
import { getActivationRefusal } from '@wimpel/domain/plans/activateEntitlement';
import { FESTIVALS_PER_PLAN_YEAR, type Entitlement } from '@wimpel/domain/plans/entitlement';
import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { PLAN_LIMITS } from '@/constants/planLimits';
import { useFestival } from '@/hooks/festival/useFestivalView';
import type { PlanActions } from '@/hooks/plans/usePlanActions';
import { usePlanStatus } from '@/hooks/plans/usePlanStatus';
import { useLanguage } from '@/hooks/useLanguage';

interface OwnedPlansProps {
  actions: PlanActions;
}

function OwnedPlanCard({ entitlement, actions }: OwnedPlansProps & { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name } = useFestival();
  const refusal = getActivationRefusal(entitlement, usePlanStatus().today);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, kind, period, festivalIds } = entitlement;
  const subtitle = period
    ? t('plans.annualUsage', {
        value: festivalIds.length,
        max: FESTIVALS_PER_PLAN_YEAR,
        date: formatDate(period.endDate, language),
      })
    : t('plans.notStarted');

  function confirmActivation(): void {
    setIsConfirming(false);
    actions.runAction({ type: 'activate', entitlementId: id });
  }

  return (
    <Card>
      <ListRow
        title={t(`plans.kinds.${kind}`)}
        subtitle={subtitle}
        leading={<IconCircle icon={kind === 'ticket' ? 'ticket' : 'calendar'} tone={refusal ? 'gray' : 'green'} />}
      />
      {refusal ? (
        <Notice tone="amber" message={t(`errors.${refusal}`)} />
      ) : (
        <Button
          variant="confirm"
          label={t('plans.activate')}
          isDisabled={actions.isBusy}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('plans.activateTitle', { name })}
          message={t(`plans.activateMessages.${kind}`, PLAN_LIMITS)}
          confirm={{ variant: 'confirm', label: t('plans.unlock'), onPress: confirmActivation }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

/** The club's unused tickets and running annual plans that do not cover this festival yet. */
export function OwnedPlans({ actions }: OwnedPlansProps): ReactElement | null {
  const { t } = useTranslation();
  const festivalId = useFestival().id;
  const { entitlements, today } = usePlanStatus();
  const owned = entitlements.filter(
    (item) => !item.festivalIds.includes(festivalId) && getActivationRefusal(item, today) !== 'entitlementUsed',
  );
  if (owned.length === 0) return null;

  return (
    <Section title={t('plans.owned')}>
      {sortBy(owned, ['purchasedAt']).map((entitlement) => (
        <OwnedPlanCard key={entitlement.id} entitlement={entitlement} actions={actions} />
      ))}
    </Section>
  );
}
