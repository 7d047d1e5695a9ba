import type { HistoryEntry } from '@wimpel/domain/history/historyEntry';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectionSheet } from '@/components/cash/CorrectionSheet';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { TextLink } from '@/components/ui/TextLink';
import { useRecentCashEntries } from '@/hooks/history/useHistory';
import { HistoryRow } from './HistoryRow';

/** The last cash movements of this device. */
export function RecentHistory(): ReactElement {
  const { t } = useTranslation();
  const entries = useRecentCashEntries();
  const [correctedEntry, setCorrectedEntry] = useState<HistoryEntry | null>(null);

  return (
    <Section
      title={t('history.title')}
      action={<TextLink label={t('history.seeAll')} onPress={() => router.navigate('/history')} />}
    >
      {entries ? (
        <ListCard>
          {entries.map((entry) => (
            <HistoryRow key={entry.id} entry={entry} onCorrect={setCorrectedEntry} />
          ))}
          {entries.length === 0 && (
            <ListRow
              title={t('history.empty')}
              subtitle={t('history.recentHint')}
              leading={<IconCircle icon="time" tone="gray" />}
            />
          )}
        </ListCard>
      ) : (
        <SkeletonRows rowCount={3} />
      )}
      {correctedEntry && <CorrectionSheet entry={correctedEntry} onClose={() => setCorrectedEntry(null)} />}
    </Section>
  );
}
