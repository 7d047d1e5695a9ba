import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { BAR_MAX_SCALE } from '@/constants/theme';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useLayout } from '@/hooks/useLayout';

/** Confirms a working connection. The banner reports every other status. */
export function ConnectionBadge(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useFestivalView((view) => view.connection === 'online');
  const { isNarrow } = useLayout();
  if (!isOnline) return null;

  const label = t('sync.statuses.online');
  return isNarrow ? (
    <View accessible role="img" aria-label={label}>
      <Icon name="wifi" size={18} color="green" />
    </View>
  ) : (
    <Badge tone="green" icon="wifi" label={label} maxScale={BAR_MAX_SCALE} />
  );
}
