import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Grid } from '@/components/ui/Grid';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import { useOpenTables } from '@/hooks/tables/useOpenTables';
import { useNow } from '@/hooks/useNow';
import { OpenTableCard } from './OpenTableCard';

interface OpenTablesProps {
  selectedTableNo: number;
  onSelect: (tableNo: number) => void;
  showsAll: boolean;
  onShowsAllChange: (showsAll: boolean) => void;
  /** Scrolls above the tables. */
  leadingContent?: ReactElement;
}

export function OpenTables({
  selectedTableNo,
  onSelect,
  showsAll,
  onShowsAllChange,
  leadingContent,
}: OpenTablesProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const allTables = useOpenTables();
  const myTables = allTables.filter((table) => table.isMine);
  const tables = showsAll ? allTables : myTables;

  const scopeChips = (
    <Row role="radiogroup">
      <Chip
        role="radio"
        label={t('tables.mine', { total: myTables.length })}
        isSelected={!showsAll}
        onPress={() => onShowsAllChange(false)}
      />
      <Chip
        role="radio"
        label={t('tables.all', { total: allTables.length })}
        isSelected={showsAll}
        onPress={() => onShowsAllChange(true)}
      />
    </Row>
  );
  const header = (
    <>
      {leadingContent}
      <View style={styles.header}>
        <Section title={t('tables.openTables')} action={scopeChips}>
          {tables.length === 0 && (
            <ListCard>
              <ListRow
                title={t(showsAll ? 'tables.noneOpen' : 'tables.noneOfMineOpen')}
                subtitle={t('tables.noneOpenHint')}
                leading={<IconCircle icon="restaurant" tone="blue" />}
              />
            </ListCard>
          )}
        </Section>
      </View>
    </>
  );

  return (
    <Grid
      items={tables}
      minColumnWidth={112}
      header={header}
      renderItem={(table) => (
        <OpenTableCard
          table={table}
          nowMs={nowMs}
          isSelected={table.tableNo === selectedTableNo}
          onPress={() => onSelect(table.tableNo)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
