import type { FestivalListItem } from '@wimpel/domain/festivals/festival';
import { formatDateRange } from '@wimpel/domain/formatting/formatDates';
import type { FestivalFigures } from '@wimpel/domain/reports/report';
import { formatRoundedMoney } from '@wimpel/domain/reports/reportTable';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLanguage } from '@/hooks/useLanguage';
import { FestivalStatusBadge } from './FestivalStatusBadge';

interface FestivalSectionProps {
  title: string;
  festivals: FestivalListItem[];
  figures?: FestivalFigures[];
  onSelect: (festivalId: string) => void;
}

export function FestivalSection({
  title,
  festivals,
  figures = [],
  onSelect,
}: FestivalSectionProps): ReactElement | null {
  const language = useLanguage();
  if (festivals.length === 0) return null;

  function describeFestival(id: string, dates: string): string {
    const revenueCents = figures.find((festival) => festival.id === id)?.revenueCents;
    return revenueCents ? `${dates} · ${formatRoundedMoney(revenueCents, language)}` : dates;
  }

  return (
    <Section title={title}>
      <ListCard>
        {festivals.map(({ id, name, startDate, endDate, status }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={describeFestival(id, formatDateRange(startDate, endDate, language, { isShort: true }))}
            leading={
              status === 'closed' ? <IconCircle icon="flag" tone="gray" /> : <IconCircle icon="calendar" tone="amber" />
            }
            trailing={<FestivalStatusBadge status={status} />}
            onPress={() => onSelect(id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
