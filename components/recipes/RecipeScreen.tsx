import { LIMITS } from '@wimpel/domain/common/limits';
import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import { calculateRecipeCost, getFestivalCosts } from '@wimpel/domain/stock/costs';
import type { StockUnit } from '@wimpel/domain/stock/quantity';
import type { QuantityInput } from '@wimpel/domain/stock/quantityInput';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { FormBody } from '@/components/shell/FormBody';
import { goBack } from '@/components/shell/goBack';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { QuantityField } from '@/components/stock/QuantityField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFestivalView, useMenu } from '@/hooks/festival/useFestivalView';
import { parseTypedLines, useRecipeForm } from '@/hooks/stock/useRecipeForm';
import { useFormatMoney } from '@/hooks/useLanguage';
import { IngredientPicker } from './IngredientPicker';
import { MarginCard } from './MarginCard';

/** A portion is usually one piece, some grams or a fraction of a litre. */
const INITIAL_INPUT_BY_UNIT: Record<StockUnit, QuantityInput> = {
  piece: { text: '1', isSubunit: false },
  kg: { text: '', isSubunit: true },
  l: { text: '', isSubunit: false },
};

function RecipeEditor({ item }: { item: MenuItem }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const settings = useFestivalView((view) => view.settings);
  const form = useRecipeForm(item.id, goBack);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const [isPicking, setIsPicking] = useState(false);
  const costs = getFestivalCosts(settings);
  const validLines = parseTypedLines(form.watch('lines'));

  function renderLine({ id, ingredientId }: (typeof fields)[number], index: number): ReactElement {
    const { name, unit } = settings.ingredient[ingredientId] ?? { name: t('common.notFound'), unit: 'piece' };
    const ownLines = validLines.filter((line) => line.ingredientId === ingredientId);
    const costCents = calculateRecipeCost(ownLines, costs);
    return (
      <QuantityField
        key={id}
        control={form.control}
        name={`lines.${index}.qtyMilli`}
        unit={unit}
        label={name}
        labelAction={
          costCents !== null && (
            <Text variant="label" color="muted">
              {formatMoney(costCents)}
            </Text>
          )
        }
        action={<IconButton icon="trash-outline" label={t('recipes.remove', { name })} onPress={() => remove(index)} />}
      />
    );
  }

  return (
    <FestivalScreen title={item.label} subtitle={t('recipes.recipe')}>
      <FormBody form={form}>
        <MarginCard priceCents={item.article.priceCents} unitCostCents={calculateRecipeCost(validLines, costs)} />
        <Section title={t('recipes.perPortion')}>
          <Card>
            {fields.length === 0 ? <Text color="muted">{t('recipes.emptyRecipe')}</Text> : fields.map(renderLine)}
            {fields.length < LIMITS.linesPerRecipe ? (
              <Button
                variant="secondary"
                icon="add"
                label={t('recipes.addIngredient')}
                onPress={() => setIsPicking(true)}
              />
            ) : (
              <Text color="muted">{t('recipes.lineLimit', { max: LIMITS.linesPerRecipe })}</Text>
            )}
          </Card>
        </Section>
      </FormBody>
      {isPicking && (
        <IngredientPicker
          excludedIds={fields.map((field) => field.ingredientId)}
          onSelect={({ id, unit }) => append({ ingredientId: id, qtyMilli: INITIAL_INPUT_BY_UNIT[unit] })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FestivalScreen>
  );
}

export function RecipeScreen(): ReactElement {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const item = useMenu().itemsById[articleId];
  return item ? <RecipeEditor item={item} /> : <NotFoundScreen />;
}
