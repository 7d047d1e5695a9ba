import type { FestivalListItem } from '@wimpel/domain/festivals/festival';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountButton } from '@/components/account/AccountButton';
import { QueryBody } from '@/components/shell/QueryBody';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { useFestivalList } from '@/hooks/festival/useFestivalList';
import { useFestivalFigures } from '@/hooks/reports/useFestivalFigures';
import { useSelectFestival, useSession } from '@/hooks/useSession';
import { ActiveFestivalCard } from './ActiveFestivalCard';
import { FestivalSection } from './FestivalSection';

export function FestivalPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  const query = useFestivalList();
  const { data: figures = [], isError: areFiguresStale } = useFestivalFigures();
  const selectFestival = useSelectFestival();
  const createAction: ButtonProps = {
    label: t('festivals.create'),
    icon: 'add',
    onPress: () => router.navigate('/festivals/new'),
  };

  function renderFestivals(festivals: FestivalListItem[]): ReactElement {
    if (festivals.length === 0 && account?.isClubAdmin) {
      return (
        <EmptyState
          icon="flag"
          title={t('festivals.emptyTitle')}
          message={t('festivals.emptyMessage')}
          action={createAction}
        />
      );
    }
    if (festivals.length === 0)
      return <EmptyState icon="flag" title={t('festivals.noneTitle')} message={t('festivals.noneMessage')} />;

    const filterByStatus = (status: FestivalListItem['status']): FestivalListItem[] =>
      festivals.filter((festival) => festival.status === status);
    return (
      <ScrollBody footer={account?.isClubAdmin && <Button {...createAction} />}>
        {query.isError && <Notice tone="amber" message={t('festivals.staleList')} />}
        {filterByStatus('active').map((festival) => (
          <ActiveFestivalCard
            key={festival.id}
            festival={festival}
            figures={areFiguresStale ? undefined : figures.find(({ id }) => id === festival.id)}
            onPress={() => selectFestival(festival.id)}
          />
        ))}
        <FestivalSection
          title={t('festivals.comingUp')}
          festivals={filterByStatus('planned').reverse()}
          onSelect={selectFestival}
        />
        <FestivalSection
          title={t('festivals.past')}
          festivals={filterByStatus('closed')}
          figures={figures}
          onSelect={selectFestival}
        />
      </ScrollBody>
    );
  }

  const skeleton = (
    <>
      <SkeletonBlock height={190} />
      <SkeletonRows rowCount={3} />
    </>
  );
  return (
    <Screen title={t('festivals.title')} subtitle={account?.clubName} actions={<AccountButton />}>
      <QueryBody query={query} skeleton={skeleton}>
        {renderFestivals}
      </QueryBody>
    </Screen>
  );
}
