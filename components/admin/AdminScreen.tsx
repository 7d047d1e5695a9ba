import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { FestivalStatusBadge } from '@/components/festivals/FestivalStatusBadge';
import { TabScreen } from '@/components/shell/TabScreen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useTheme } from '@/contexts/ThemeContext';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { AdminSections } from './AdminSections';
import { ReadinessCard } from './ReadinessCard';

/** At 100% text size. A narrower header has no room for a second badge. */
const MIN_WIDTH_FOR_STATUS = 360;

export function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  const { status } = useFestival();
  const showsStatus = useWindowDimensions().width >= MIN_WIDTH_FOR_STATUS * useTheme().fontScale;
  return (
    <TabScreen title={t('admin.title')} actions={showsStatus && <FestivalStatusBadge status={status} />}>
      <ScrollBody>
        {status !== 'closed' && <ReadinessCard />}
        <AdminSections />
      </ScrollBody>
    </TabScreen>
  );
}
