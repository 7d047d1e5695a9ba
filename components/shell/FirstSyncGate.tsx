import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useSelectFestival } from '@/hooks/useSession';
import { hasFestivalAndClub } from '@/utils/settingSelectors';

function PendingContent(): ReactElement {
  const { t } = useTranslation();
  const { scheduler } = useFestivalContext();
  const connection = useFestivalView((view) => view.connection);
  const retryAction = { label: t('common.retry'), onPress: (): void => scheduler.requestSync() };

  if (connection === 'forbidden') {
    return (
      <EmptyState
        icon="lock-closed"
        tone="gray"
        title={t('sync.notMemberTitle')}
        message={t('sync.notMemberMessage')}
        action={retryAction}
      />
    );
  }
  if (connection === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="amber"
        title={t('errors.noConnection')}
        message={t('sync.firstSyncMessage')}
        action={retryAction}
      />
    );
  }
  return (
    <ScrollBody>
      <Skeleton>
        <SkeletonBlock height={40} width="60%" />
        <SkeletonBlock height={150} />
        <SkeletonBlock height={320} />
      </Skeleton>
    </ScrollBody>
  );
}

export function FirstSyncGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const selectFestival = useSelectFestival();
  const isReady = useFestivalView(
    (view) => hasFestivalAndClub(view.settings) && view.roles.length > 0 && view.connection !== 'forbidden',
  );
  if (isReady) return children;

  return (
    <Screen title={t('sync.openingFestival')} onBack={() => selectFestival(null)}>
      <PendingContent />
    </Screen>
  );
}
