import type { ReportChart } from '@wimpel/domain/reports/reportChart';
import { maxBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { ChartBody, ChartTableBody } from './ChartBody';
import { ReportCard } from './ReportCard';

/** The initial chart is one of the first few, because a later chip would be scrolled out of view. */
const VISIBLE_CHIP_COUNT = 3;

interface ChartCardProps {
  title: string;
  /** One is shown at a time, at first the one with the highest bar. */
  charts: ReportChart[];
}

export function ChartCard({ title, charts }: ChartCardProps): ReactElement | null {
  const [selectedKey, setSelectedKey] = useState<string>();
  const [showsTable, setShowsTable] = useState(false);
  const chart =
    charts.find(({ key }) => key === selectedKey) ??
    maxBy(charts.slice(0, VISIBLE_CHIP_COUNT), ({ bars }) => Math.max(...bars.map((bar) => bar.valuesCents[0] ?? 0)));
  if (!chart) return null;

  const Body = showsTable ? ChartTableBody : ChartBody;
  return (
    <ReportCard title={title} accessory={chart.badge && <Badge tone="blue" icon="flame" label={chart.badge} />}>
      {charts.length > 1 && (
        <ChipScroller bleeds>
          {charts.map(({ key, name }) => (
            <Chip
              key={key}
              role="radio"
              label={name}
              isSelected={key === chart.key}
              onPress={() => setSelectedKey(key)}
            />
          ))}
        </ChipScroller>
      )}
      <Body key={chart.key} title={title} chart={chart} onToggle={() => setShowsTable(!showsTable)} />
    </ReportCard>
  );
}
