import { hasSigningPeriods } from '@wimpel/domain/fiscal/signingPeriods';
import type { ClosingChecklist } from '@wimpel/domain/shifts/closingChecklist';
import { compact, sumBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { ShiftRow } from '@/components/shifts/ShiftRow';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import type { ListSection } from '@/components/ui/SectionListBody';
import { Text } from '@/components/ui/Text';
import { useFormatMoment } from '@/hooks/cash/useFormatMoment';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useGetUserName } from '@/hooks/festival/useGetUserName';
import { useOpenTables } from '@/hooks/tables/useOpenTables';
import { useFormatMoney } from '@/hooks/useLanguage';

interface ChecklistState {
  /** Each item is a row with a `key`. A section without open points has one row that says so. */
  sections: ListSection<ReactElement>[];
  openPointCount: number;
}

export function useChecklistSections(
  checklist: ClosingChecklist,
  onSelectTable: (tableNo: number) => void,
): ChecklistState {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const formatMoment = useFormatMoment();
  const getUserName = useGetUserName();
  const unpaidTables = useOpenTables().filter((table) => table.dueCents > 0);
  const hasSignatures = hasSigningPeriods(useFestival());
  const { openShifts, unreachableDevices, unreviewedCount, unexplainedCount } = checklist;

  const tableRows = unpaidTables.map(({ tableNo, dueCents, lines }) => (
    <ListRow
      key={tableNo}
      title={t('common.table', { tableNo })}
      subtitle={uniq(lines.map((line) => getUserName(line.authorId))).join(', ')}
      leading={<IconCircle icon="restaurant" tone="amber" />}
      trailing={
        <Text variant="heading" maxScale={1.6}>
          {formatMoney(dueCents)}
        </Text>
      }
      onPress={() => onSelectTable(tableNo)}
    />
  ));
  const deviceRows = unreachableDevices.map(({ deviceId, userId, lastContactAt }) => (
    <ListRow
      key={deviceId}
      title={getUserName(userId)}
      subtitle={t('closing.deviceHint')}
      leading={<IconCircle icon="cloud-offline" tone="amber" />}
      footnote={<Badge tone="gray" label={t('cash.lastContact', { time: formatMoment(lastContactAt) })} />}
    />
  ));
  const reviewRow = (
    <LinkRow
      key="review"
      title={t('closing.unreviewed', { count: unreviewedCount })}
      icon="flag"
      tone="red"
      href="/review"
    />
  );
  const signatureRow = (
    <LinkRow
      key="signatures"
      title={t('fiscal.unsignedCount', { count: unexplainedCount })}
      summary={t('closing.unsignedHint')}
      icon="shield-half"
      tone="amber"
      href="/reports/signatures"
    />
  );
  const allGroups = [
    { key: 'tables', rows: tableRows },
    { key: 'shifts', rows: openShifts.map((shift) => <ShiftRow key={shift.id} shift={shift} />) },
    { key: 'devices', rows: deviceRows },
    { key: 'review', rows: compact([unreviewedCount > 0 && reviewRow]) },
    { key: 'signatures', rows: compact([unexplainedCount > 0 && signatureRow]) },
  ] as const;
  const groups = allGroups.filter(({ key }) => key !== 'signatures' || hasSignatures);

  return {
    sections: groups.map(({ key, rows }) => ({
      key,
      title: t(`closing.sections.${key}`),
      items:
        rows.length > 0
          ? rows
          : [
              <ListRow
                key="done"
                title={t(`closing.done.${key}`)}
                leading={<IconCircle icon="checkmark" tone="green" />}
              />,
            ],
    })),
    openPointCount: sumBy(groups, ({ rows }) => rows.length),
  };
}
