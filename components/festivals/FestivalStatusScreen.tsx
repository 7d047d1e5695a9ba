import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useActivateFestival } from '@/hooks/admin/useFestivalActions';
import { useFestival } from '@/hooks/festival/useFestivalView';

const APPEARANCE_BY_STATUS = {
  planned: { icon: 'calendar', tone: 'blue' },
  active: { icon: 'flag', tone: 'green' },
  closed: { icon: 'lock-closed', tone: 'gray' },
} as const;

export function FestivalStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, status } = useFestival();
  const activation = useActivateFestival();
  const action: ButtonProps =
    status === 'active'
      ? {
          label: t('festivals.statusActions.active'),
          variant: 'secondary',
          onPress: () => router.navigate('/admin/close'),
        }
      : { label: t(`festivals.statusActions.${status}`), isLoading: activation.isPending, onPress: activation.mutate };

  return (
    <FestivalScreen title={t('festivals.status')} subtitle={name}>
      <EmptyState
        {...APPEARANCE_BY_STATUS[status]}
        title={t(`festivals.statusTitles.${status}`)}
        message={t(`festivals.statusMessages.${status}`)}
      />
      <BottomBar>
        <ErrorNotice error={activation.error} />
        <DoubleTapGuard resetKey={status}>
          <Button {...action} />
        </DoubleTapGuard>
      </BottomBar>
    </FestivalScreen>
  );
}
