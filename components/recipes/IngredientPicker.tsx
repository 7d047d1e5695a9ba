import { normalizeSearchText } from '@wimpel/domain/menu/searchMenuItems';
import type { Ingredient } from '@wimpel/domain/stock/stockSettings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IngredientSheet } from '@/components/stock/IngredientSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIngredients } from '@/hooks/stock/useStock';

/** A sheet is not virtualized, so a longer list is narrowed by the search. */
const MAX_SHOWN_COUNT = 40;

interface IngredientPickerProps {
  excludedIds: string[];
  onSelect: (ingredient: Ingredient) => void;
  onClose: () => void;
}

/** Selects one of the club's ingredients, or creates one. */
export function IngredientPicker({ excludedIds, onSelect, onClose }: IngredientPickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const matches = useIngredients().filter(
    ({ id, name }) => !excludedIds.includes(id) && normalizeSearchText(name).includes(normalizeSearchText(query)),
  );
  if (isCreating) return <IngredientSheet onSaved={onSelect} onClose={onClose} />;

  function selectIngredient(ingredient: Ingredient): void {
    onClose();
    onSelect(ingredient);
  }

  return (
    <Sheet title={t('recipes.addIngredient')} onClose={onClose}>
      <SearchField label={t('recipes.searchIngredients')} value={query} onChange={setQuery} />
      <Row wraps>
        {matches.slice(0, MAX_SHOWN_COUNT).map((ingredient) => (
          <Chip key={ingredient.id} label={ingredient.name} onPress={() => selectIngredient(ingredient)} />
        ))}
      </Row>
      {matches.length === 0 && <Text color="muted">{t('recipes.noMatchingIngredient')}</Text>}
      {matches.length > MAX_SHOWN_COUNT && <Text color="muted">{t('recipes.moreIngredients')}</Text>}
      <Button variant="secondary" icon="add" label={t('stock.newIngredient')} onPress={() => setIsCreating(true)} />
    </Sheet>
  );
}
