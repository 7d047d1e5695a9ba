import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { goBack } from '@/components/shell/goBack';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useFestival, useFestivalView } from '@/hooks/festival/useFestivalView';
import { FailedSlipCard } from './FailedSlipCard';

export function SlipFailuresScreen(): ReactElement {
  const { t } = useTranslation();
  const slips = useFestivalView((view) => view.totals.failedSlips);
  return (
    <FestivalScreen title={t('printing.failures')} subtitle={useFestival().name}>
      {slips.length === 0 ? (
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title={t('printing.noFailuresTitle')}
          message={t('printing.noFailuresMessage')}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      ) : (
        <ScrollBody>
          {slips.map((slip) => (
            <FailedSlipCard key={slip.id} slip={slip} />
          ))}
        </ScrollBody>
      )}
    </FestivalScreen>
  );
}
