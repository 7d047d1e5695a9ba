import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { BAR_MAX_SCALE } from '@/constants/theme';
import { useFestivalView } from '@/hooks/festival/useFestivalView';

/** Confirms a working connection. The banner reports every other status. */
export function ConnectionBadge(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useFestivalView((view) => view.connection === 'online');
  return isOnline ? (
    <Badge tone="green" icon="wifi" label={t('sync.statuses.online')} maxScale={BAR_MAX_SCALE} />
  ) : null;
}
