import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFestivalView, usePermission } from '@/hooks/festival/useFestivalView';
import { useGetUserName } from '@/hooks/festival/useGetUserName';

const MAX_ADMIN_NAMES = 3;

interface UnlockSheetProps {
  title: string;
  message: string;
  onClose: () => void;
}

/** Leads an admin to the Plan screen, and tells everyone else whom to ask. */
export function UnlockSheet({ title, message, onClose }: UnlockSheetProps): ReactElement {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  const isAdmin = usePermission('administer');
  const adminIds = useFestivalView((view) => view.totals.freeTier?.adminIds) ?? [];
  const names = adminIds.map(getUserName).sort().slice(0, MAX_ADMIN_NAMES).join(t('plans.nameSeparator'));

  function openPlanScreen(): void {
    onClose();
    router.push('/admin/plan');
  }

  return (
    <Sheet title={title} leading={<IconCircle icon="lock-closed" tone="amber" />} onClose={onClose}>
      <Text color="muted">{message}</Text>
      {isAdmin ? (
        <Button icon="ticket" label={t('plans.unlock')} onPress={openPlanScreen} />
      ) : (
        <Notice tone="blue" message={t('plans.askAdmins', { names: names || t('plans.anyAdmin') })} />
      )}
    </Sheet>
  );
}
