import { listMissingAccounts, type AccountKind, type DatevSettings } from '@wimpel/domain/fiscal/datevSettings';
import type { ExportOverview } from '@wimpel/domain/fiscal/exportOverview';
import { hasTaxDetails } from '@wimpel/domain/fiscal/fiscalMode';
import { hasSigningPeriods } from '@wimpel/domain/fiscal/signingPeriods';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignatureReportCard } from '@/components/fiscal/SignatureReportCard';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { QueryBody } from '@/components/shell/QueryBody';
import { ShiftRow } from '@/components/shifts/ShiftRow';
import { ListCard } from '@/components/ui/Card';
import { EmptyCard } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LeaderRow } from '@/components/ui/LeaderRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useDatevSettings } from '@/hooks/exports/useDatevForm';
import { useExportOverview } from '@/hooks/exports/useExports';
import { useClub, useFestival } from '@/hooks/festival/useFestivalView';
import { useFormatMoney } from '@/hooks/useLanguage';
import { ExportCard, type ExportProblem } from './ExportCard';

const DATEV_SETTINGS_HREF = '/reports/datev';

function findDatevProblem(
  settings: DatevSettings | undefined,
  usedAccounts: AccountKind[],
  t: TFunction,
): ExportProblem | null {
  const href = DATEV_SETTINGS_HREF;
  if (!settings) return { message: t('taxExports.numbersMissing'), actionLabel: t('taxExports.setUpDatev'), href };
  const names = listMissingAccounts(usedAccounts, settings).map((kind) => t(`taxExports.accountKinds.${kind}`));
  if (names.length === 0) return null;
  return {
    message: t('taxExports.accountsMissing', { names: names.join(', ') }),
    actionLabel: t('taxExports.enterAccounts'),
    href,
  };
}

function DatevCard({ openShifts, bookingCount, cashCents, usedAccounts }: ExportOverview): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const settings = useDatevSettings();
  return (
    <ExportCard
      format="datev"
      hasOpenShifts={openShifts.length > 0}
      problem={findDatevProblem(settings, usedAccounts, t)}
    >
      <LeaderRow label={t('taxExports.bookings')} amount={String(bookingCount)} />
      <LeaderRow label={t('taxExports.cashBalance')} amount={formatMoney(cashCents)} />
      {settings && (
        <LeaderRow label={t('taxExports.chart')} amount={t('taxExports.chartName', { chart: settings.chart })} />
      )}
    </ExportCard>
  );
}

function DsfinvkCard({ openShifts, closingCount }: ExportOverview): ReactElement {
  const { t } = useTranslation();
  const hasSignatures = hasSigningPeriods(useFestival());
  const problem: ExportProblem | null = hasTaxDetails(useClub())
    ? null
    : { message: t('errors.taxDetailsMissing'), actionLabel: t('admin.clubDetails'), href: '/admin/club' };
  return (
    <ExportCard format="dsfinvk" hasOpenShifts={openShifts.length > 0} problem={problem}>
      <LeaderRow label={t('taxExports.closings')} amount={String(closingCount)} />
      <Text variant="caption" color="muted">
        {t(hasSignatures ? 'taxExports.moduleJournalHint' : 'taxExports.noSignaturesHint')}
      </Text>
    </ExportCard>
  );
}

function Exports(overview: ExportOverview): ReactElement {
  const { t } = useTranslation();
  const isClosed = useFestival().status === 'closed';
  const { openShifts, closingCount } = overview;
  return (
    <ScrollBody>
      {openShifts.length > 0 && (
        <>
          <Notice tone="amber" message={t('taxExports.openShifts', { count: openShifts.length })} />
          <ListCard>
            {openShifts.map((shift) => (
              <ShiftRow key={shift.id} shift={shift} />
            ))}
          </ListCard>
        </>
      )}
      {closingCount === 0 ? (
        <EmptyCard icon="download" title={t('taxExports.empty')} message={t('taxExports.emptyHint')} />
      ) : (
        <>
          {!isClosed && openShifts.length === 0 && <Notice tone="blue" message={t('taxExports.notClosed')} />}
          <DatevCard {...overview} />
          <DsfinvkCard {...overview} />
          <SignatureReportCard />
        </>
      )}
    </ScrollBody>
  );
}

export function ExportsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useExportOverview();
  return (
    <FestivalScreen
      title={t('taxExports.title')}
      subtitle={useFestival().name}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('taxExports.datevSettings')}
          onPress={() => router.navigate(DATEV_SETTINGS_HREF)}
        />
      }
    >
      <QueryBody
        query={query}
        skeleton={[240, 220].map((height) => (
          <SkeletonBlock key={height} height={height} />
        ))}
      >
        {(overview) => <Exports {...overview} />}
      </QueryBody>
    </FestivalScreen>
  );
}
