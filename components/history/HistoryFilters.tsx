import { historyTypeSchema, type HistoryFilter } from '@wimpel/domain/history/historyEntry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TableDisplay } from '@/components/tables/TableDisplay';
import { TableNumberPad } from '@/components/tables/TableNumberPad';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useFestivalView, usePermission } from '@/hooks/festival/useFestivalView';
import { useGetUserName } from '@/hooks/festival/useGetUserName';

interface FilterSheetProps {
  onApply: (changes: HistoryFilter) => void;
  onClose: () => void;
}

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

function TableFilterSheet({ onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [tableNo, setTableNo] = useState(0);
  return (
    <Sheet title={t('history.filterByTable')} onClose={onClose}>
      <TableDisplay tableNo={tableNo} />
      <TableNumberPad onChange={setTableNo} />
      <ButtonRow
        secondary={{ label: t('history.allTables'), onPress: () => onApply({ tableNo: undefined }) }}
        primary={{ label: t('common.apply'), isDisabled: tableNo === 0, onPress: () => onApply({ tableNo }) }}
      />
    </Sheet>
  );
}

function PersonFilterSheet({
  authorId,
  onApply,
  onClose,
}: FilterSheetProps & Pick<HistoryFilter, 'authorId'>): ReactElement {
  const { t } = useTranslation();
  const users = Object.values(useFestivalView((view) => view.settings.user))
    .filter((user) => !user.isArchived)
    .sort((left, right) => left.displayName.localeCompare(right.displayName));
  return (
    <Sheet title={t('history.filterByPerson')} onClose={onClose}>
      <Row wraps role="radiogroup">
        {[{ id: undefined, displayName: t('history.everyone') }, ...users].map(({ id, displayName }) => (
          <Chip
            key={id ?? ''}
            role="radio"
            label={displayName}
            isSelected={id === authorId}
            onPress={() => onApply({ authorId: id })}
          />
        ))}
      </Row>
    </Sheet>
  );
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  const seesEveryone = usePermission('manageCash');
  const [sheet, setSheet] = useState<'table' | 'person' | null>(null);
  const { tableNo, authorId } = filter;
  const closeSheet = (): void => setSheet(null);

  function applyChanges(changes: HistoryFilter): void {
    onChange({ ...filter, ...changes });
    closeSheet();
  }

  return (
    <View style={styles.filters}>
      <ChipScroller>
        {[undefined, ...historyTypeSchema.options].map((type) => (
          <Chip
            key={type ?? ''}
            role="radio"
            label={type ? t(`history.types.${type}`) : t('common.all')}
            isSelected={type === filter.type}
            onPress={() => applyChanges({ type })}
          />
        ))}
      </ChipScroller>
      <ChipScroller>
        <Chip
          icon="restaurant-outline"
          label={tableNo ? t('common.table', { tableNo }) : t('history.allTables')}
          isSelected={tableNo !== undefined}
          onPress={() => setSheet('table')}
        />
        {seesEveryone && (
          <Chip
            icon="person-outline"
            label={authorId ? getUserName(authorId) : t('history.everyone')}
            isSelected={authorId !== undefined}
            onPress={() => setSheet('person')}
          />
        )}
      </ChipScroller>
      {sheet === 'table' && <TableFilterSheet onApply={applyChanges} onClose={closeSheet} />}
      {sheet === 'person' && <PersonFilterSheet authorId={authorId} onApply={applyChanges} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingTop: SPACING.sm },
});
