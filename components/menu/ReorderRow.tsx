import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { useMinLabelWidth } from '@/components/ui/useMinLabelWidth';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';

export interface ReorderEntry {
  id: string;
  label: string;
  /** `null` for an article. A category or cluster leads to the order of its own entries. */
  articleCount: number | null;
}

interface ReorderRowProps {
  entry: ReorderEntry;
  index: number;
  isLast: boolean;
  isDraggable: boolean;
  onMove: (toIndex: number) => void;
}

export function ReorderRow({ entry, index, isLast, isDraggable, onMove }: ReorderRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, label: name, articleCount } = entry;
  const minLabelWidth = useMinLabelWidth(name);
  return (
    <Row wraps gap="none" justify="flex-end">
      {isDraggable && (
        <Sortable.Handle>
          <View style={styles.handle}>
            <Icon name="reorder-three" size={26} color="muted" />
          </View>
        </Sortable.Handle>
      )}
      <View style={[styles.label, { flexBasis: minLabelWidth }]}>
        {articleCount === null ? (
          <ListRow title={name} />
        ) : (
          <ListRow
            title={name}
            subtitle={t('menu.articleCount', { count: articleCount })}
            onPress={() => router.navigate(`/admin/menu-order/${id}`)}
          />
        )}
      </View>
      <Row gap="none">
        {!isDraggable && (
          <IconButton
            icon="push-outline"
            tone="plain"
            label={t('menu.moveToTop', { name })}
            isDisabled={index === 0}
            onPress={() => onMove(0)}
          />
        )}
        <IconButton
          icon="arrow-up"
          tone="plain"
          label={t('menu.moveUp', { name })}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          tone="plain"
          label={t('menu.moveDown', { name })}
          isDisabled={isLast}
          onPress={() => onMove(index + 1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  handle: { width: TOUCH_TARGET, height: 56, alignItems: 'center', justifyContent: 'center' },
  label: { flexGrow: 1, flexShrink: 1, paddingRight: SPACING.sm },
});
