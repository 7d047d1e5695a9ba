import type { Slip } from '@wimpel/domain/printing/deriveSlip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { QueryBody } from '@/components/shell/QueryBody';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { SectionListBody } from '@/components/ui/SectionListBody';
import type { Tone } from '@/constants/theme';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useDescribeSlip } from '@/hooks/printing/useDescribeSlip';
import { usePrintingOverview } from '@/hooks/printing/usePrinters';
import { SlipSheet } from './SlipSheet';

type DisplayState = Slip['state'] | 'unconfirmed' | 'resolved';

const APPEARANCE_BY_STATE: Record<DisplayState, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'time', tone: 'blue' },
  printed: { icon: 'print', tone: 'green' },
  unconfirmed: { icon: 'print', tone: 'amber' },
  failed: { icon: 'alert-circle', tone: 'red' },
  resolved: { icon: 'checkmark', tone: 'gray' },
  digital: { icon: 'tablet-landscape', tone: 'violet' },
};

function getDisplayState({ state, isUnconfirmed, isResolved, content }: Slip): DisplayState {
  if (isUnconfirmed) return 'unconfirmed';
  return state === 'failed' && isResolved && content.kind !== 'test' ? 'resolved' : state;
}

function SlipRow({ slip, onPress }: { slip: Slip; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { subject, details } = useDescribeSlip()(slip);
  const state = getDisplayState(slip);
  const appearance = APPEARANCE_BY_STATE[state];
  return (
    <ListRow
      title={subject}
      subtitle={details}
      leading={<IconCircle {...appearance} />}
      trailing={<Badge tone={appearance.tone} label={t(`printing.slipStates.${state}`)} />}
      onPress={onPress}
    />
  );
}

export function SlipListScreen(): ReactElement {
  const { t } = useTranslation();
  const overview = usePrintingOverview();
  const [selectedSlip, setSelectedSlip] = useState<Slip | null>(null);
  return (
    <FestivalScreen title={t('printing.slips')} subtitle={useFestival().name}>
      <QueryBody query={overview}>
        {({ recentSlips }) =>
          recentSlips.length === 0 ? (
            <EmptyState icon="receipt" title={t('printing.noSlipsTitle')} message={t('printing.noSlipsMessage')} />
          ) : (
            <SectionListBody
              sections={[{ key: 'slips', items: recentSlips }]}
              getKey={(slip) => slip.id}
              renderRow={(slip) => <SlipRow slip={slip} onPress={() => setSelectedSlip(slip)} />}
            />
          )
        }
      </QueryBody>
      {selectedSlip && <SlipSheet slip={selectedSlip} onClose={() => setSelectedSlip(null)} />}
    </FestivalScreen>
  );
}
