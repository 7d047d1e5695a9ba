import { filterRecords } from '@wimpel/domain/sync/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { BannerProps } from '@/components/ui/Banner';
import { useFestivalView } from '@/hooks/festival/useFestivalView';

function openQueue(): void {
  router.navigate('/queue');
}

export function useQueueBanner(): BannerProps | null {
  const { t } = useTranslation();
  const connection = useFestivalView((view) => view.connection);
  const queue = useFestivalView((view) => view.queue);
  const refusalCount = useFestivalView((view) => view.refusals.length);

  if (connection === 'storageFull') {
    return {
      icon: 'alert-circle',
      tone: 'red',
      title: t('sync.statuses.storageFull'),
      message: t('sync.freeStorage'),
      onPress: openQueue,
    };
  }
  if (connection === 'offline' && queue.length === 0) {
    return {
      icon: 'cloud-offline',
      tone: 'amber',
      title: t('sync.statuses.offline'),
      message: t('sync.keepWorking'),
      onPress: openQueue,
    };
  }
  if ((connection === 'offline' || connection === 'slow') && queue.length > 0) {
    const orderCount = filterRecords(
      queue.flatMap((operation) => operation.records),
      'order',
    ).length;
    const queuedText = t(orderCount === queue.length ? 'sync.ordersQueued' : 'sync.entriesQueued', {
      count: queue.length,
    });
    return {
      icon: 'cloud-offline',
      tone: 'amber',
      title: `${t(`sync.statuses.${connection}`)} · ${queuedText}`,
      message: t(orderCount > 0 ? 'sync.savedNotInKitchen' : 'sync.savedHere'),
      onPress: openQueue,
    };
  }
  if (refusalCount > 0) {
    return {
      icon: 'alert-circle',
      tone: 'red',
      title: t('sync.refusedCount', { count: refusalCount }),
      message: t('sync.seeWhy'),
      onPress: openQueue,
    };
  }
  return null;
}
