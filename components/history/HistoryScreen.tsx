import { historyQuerySchema, type HistoryEntry, type HistoryFilter } from '@wimpel/domain/history/historyEntry';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectionSheet } from '@/components/cash/CorrectionSheet';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { QueryBody } from '@/components/shell/QueryBody';
import { EmptyCard } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { usePermission } from '@/hooks/festival/useFestivalView';
import { useGroupByBusinessDay } from '@/hooks/history/useGroupByBusinessDay';
import { useHistory } from '@/hooks/history/useHistory';
import { getErrorMessage } from '@/utils/getErrorMessage';
import { HistoryFilters } from './HistoryFilters';
import { HistoryRow } from './HistoryRow';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useFestivalContext();
  const seesEveryone = usePermission('manageCash');
  const groupByDay = useGroupByBusinessDay();
  const linkedFilter = historyQuerySchema.safeParse(useLocalSearchParams()).data;
  const [filter, setFilter] = useState<HistoryFilter>(linkedFilter ?? {});
  const [correctedEntry, setCorrectedEntry] = useState<HistoryEntry | null>(null);
  const query = useHistory(seesEveryone ? filter : { ...filter, authorId: userId });

  const deviceOnlyNotice = query.remoteError ? (
    <RetryNotice
      message={t('history.incomplete', { cause: getErrorMessage(query.remoteError, t) })}
      onRetry={query.refetch}
    />
  ) : (
    <Notice tone="blue" message={t('history.deviceOnly')} />
  );
  const emptyCard = Object.values(filter).some(Boolean) ? (
    <EmptyCard
      icon="search"
      tone="gray"
      title={t('history.noMatches')}
      action={{ variant: 'secondary', label: t('history.clearFilters'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyCard icon="time" title={t('history.empty')} message={t('history.emptyHint')} />
  );

  return (
    <FestivalScreen
      title={t('history.title')}
      subtitle={t(seesEveryone ? 'history.wholeFestival' : 'history.ownEntries')}
    >
      <HistoryFilters filter={filter} onChange={setFilter} />
      <QueryBody query={query}>
        {(entries) => (
          <SectionListBody
            sections={groupByDay(entries, (entry) => entry.createdAt)}
            getKey={(entry) => entry.id}
            renderRow={(entry) => <HistoryRow isDetailed entry={entry} onCorrect={setCorrectedEntry} />}
            header={query.isDeviceOnly && deviceOnlyNotice}
            listEnd={entries.length === 0 ? emptyCard : query.loadMore && <SkeletonRows rowCount={2} />}
            onEndReached={query.loadMore}
          />
        )}
      </QueryBody>
      {correctedEntry && <CorrectionSheet entry={correctedEntry} onClose={() => setCorrectedEntry(null)} />}
    </FestivalScreen>
  );
}
