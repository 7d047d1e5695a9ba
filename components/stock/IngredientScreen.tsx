import type { MovementKind } from '@wimpel/domain/stock/stockMovement';
import type { Ingredient } from '@wimpel/domain/stock/stockSettings';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteSheet } from '@/components/shell/DeleteSheet';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { goBack } from '@/components/shell/goBack';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useArchiveIngredient } from '@/hooks/stock/useIngredientForm';
import { useMovements } from '@/hooks/stock/useMovements';
import { getErrorMessage } from '@/utils/getErrorMessage';
import { AdjustmentSheet } from './AdjustmentSheet';
import { IngredientSheet } from './IngredientSheet';
import { IngredientSummary } from './IngredientSummary';
import { MovementRow } from './MovementRow';
import { PurchaseSheet } from './PurchaseSheet';

function IngredientDetails({ ingredient }: { ingredient: Ingredient }): ReactElement {
  const { t } = useTranslation();
  const { id, name, unit } = ingredient;
  const { movements, isLoading, error, retry, loadMore } = useMovements(id);
  const archiveIngredient = useArchiveIngredient();
  const [sheet, setSheet] = useState<MovementKind | 'options' | 'edit' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);

  const options: SheetAction[] = [
    {
      label: t('stock.book.waste'),
      description: t('stock.quantityHints.waste'),
      icon: 'remove-circle',
      tone: 'amber',
      onPress: () => setSheet('waste'),
    },
    { label: t('stock.editIngredient'), icon: 'create', tone: 'blue', onPress: () => setSheet('edit') },
    { label: t('stock.deleteIngredient'), icon: 'trash', tone: 'red', onPress: () => setSheet('delete') },
  ];
  const listEnd = error ? (
    <RetryNotice message={t('history.incomplete', { cause: getErrorMessage(error, t) })} onRetry={retry} />
  ) : (
    isLoading && (
      <Skeleton>
        <SkeletonRows rowCount={3} />
      </Skeleton>
    )
  );

  return (
    <FestivalScreen
      title={name}
      subtitle={t('stock.title')}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.optionsFor', { name })}
          onPress={() => setSheet('options')}
        />
      }
    >
      <SectionListBody
        sections={[{ key: 'movements', title: t('stock.history'), items: movements }]}
        getKey={(movement) => movement.id}
        renderRow={(movement) => <MovementRow movement={movement} unit={unit} />}
        header={<IngredientSummary ingredient={ingredient} />}
        listEnd={listEnd}
        onEndReached={loadMore}
        footer={
          <ButtonRow
            secondary={{ label: t('stock.kinds.count'), icon: 'clipboard-outline', onPress: () => setSheet('count') }}
            primary={{ label: t('stock.kinds.purchase'), icon: 'add', onPress: () => setSheet('purchase') }}
          />
        }
      />
      {sheet === 'options' && <ActionSheet title={name} actions={options} onClose={closeSheet} />}
      {sheet === 'purchase' && <PurchaseSheet ingredient={ingredient} onClose={closeSheet} />}
      {(sheet === 'count' || sheet === 'waste') && (
        <AdjustmentSheet ingredient={ingredient} kind={sheet} onClose={closeSheet} />
      )}
      {sheet === 'edit' && <IngredientSheet ingredient={ingredient} onClose={closeSheet} />}
      {sheet === 'delete' && (
        <DeleteSheet
          name={name}
          message={t('stock.deleteMessage')}
          onDelete={() => archiveIngredient(id).then(goBack)}
          onClose={closeSheet}
        />
      )}
    </FestivalScreen>
  );
}

export function IngredientScreen(): ReactElement {
  const { ingredientId } = useLocalSearchParams<{ ingredientId: string }>();
  const ingredient = useFestivalView((view) => view.settings.ingredient[ingredientId]);
  return ingredient ? <IngredientDetails ingredient={ingredient} /> : <NotFoundScreen />;
}
