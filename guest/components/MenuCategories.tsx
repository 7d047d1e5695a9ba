import { listGuestMenuItems, type GuestMenuCategory } from '@wimpel/domain/guests/guestMenu';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { MenuCard } from './MenuCard';

/** A longer menu is shown one category at a time. */
const MAX_ITEMS_ON_ONE_PAGE = 150;

export function MenuCategories({ categories }: { categories: GuestMenuCategory[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const fitsOnePage = listGuestMenuItems(categories).length <= MAX_ITEMS_ON_ONE_PAGE;
  const selected = categories.find(({ id }) => id === selectedId) ?? (fitsOnePage ? undefined : categories[0]);

  function selectCategory(id: string | null): void {
    setSelectedId(id);
    window.scrollTo(0, 0);
  }

  return (
    <>
      <View role="radiogroup" style={styles.chips}>
        <ChipScroller>
          {fitsOnePage && (
            <Chip role="radio" label={t('common.all')} isSelected={!selected} onPress={() => selectCategory(null)} />
          )}
          {categories.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === selected?.id}
              onPress={() => selectCategory(id)}
            />
          ))}
        </ChipScroller>
      </View>
      {(selected ? [selected] : categories).map(({ id, name, color, groups }) => (
        <Section key={id} title={name}>
          {groups.map((group) => (
            <MenuCard key={group.id} group={group} tone={color} />
          ))}
        </Section>
      ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  chips: {
    position: 'sticky',
    top: 0,
    zIndex: 1,
    marginHorizontal: -SPACING.gutter,
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.page,
  },
}));
