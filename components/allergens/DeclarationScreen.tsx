import {
  additiveSchema,
  allergenSchema,
  CEREALS,
  NUTS,
  type Allergen,
  type DeclaredSubstances,
} from '@wimpel/domain/allergens/declaration';
import { CEREALS_LABEL, NUTS_LABEL } from '@wimpel/domain/allergens/substanceLabels';
import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import { difference } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { FormBody } from '@/components/shell/FormBody';
import { goBack } from '@/components/shell/goBack';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import {
  declarationStatusSchema,
  useDeclarationForm,
  type DeclarationStatus,
} from '@/hooks/allergens/useDeclarationForm';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useLanguage } from '@/hooks/useLanguage';
import { SubstanceChips } from './SubstanceChips';

const OTHER_ALLERGENS = difference<Allergen>(allergenSchema.options, [...CEREALS, ...NUTS]);

function DeclarationEditor({ item }: { item: MenuItem }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useDeclarationForm(item.id, goBack);
  const { allergens, additives } = form.watch();
  const allergenGroups = [
    { label: CEREALS_LABEL[language], options: CEREALS },
    { label: t('allergens.otherAllergens'), options: OTHER_ALLERGENS },
    { label: NUTS_LABEL[language], options: NUTS },
  ];

  function setSubstances(substances: DeclaredSubstances): void {
    form.setValue('allergens', substances.allergens, { shouldDirty: true });
    form.setValue('additives', substances.additives, { shouldDirty: true });
  }

  function selectSubstances(changes: Partial<DeclaredSubstances>): void {
    setSubstances({ allergens, additives, ...changes });
    form.setValue('status', 'contains', { shouldDirty: true });
    form.clearErrors('status');
  }

  function selectStatus(status: DeclarationStatus): void {
    if (status !== 'contains') setSubstances({ allergens: [], additives: [] });
  }

  return (
    <FestivalScreen title={item.label} subtitle={t('allergens.allergensAndAdditives')}>
      <FormBody form={form}>
        <Card>
          <ChoiceField
            control={form.control}
            name="status"
            label={t('allergens.status')}
            hint={t('allergens.statusHint')}
            options={declarationStatusSchema.options.map((value) => ({
              value,
              label: t(`allergens.statuses.${value}`),
            }))}
            onSelect={selectStatus}
          />
        </Card>
        {allergenGroups.map((group) => (
          <Card key={group.label}>
            <SubstanceChips<Allergen>
              {...group}
              values={allergens}
              onChange={(values) => selectSubstances({ allergens: values })}
            />
          </Card>
        ))}
        <Card>
          <SubstanceChips
            label={t('allergens.additives')}
            options={additiveSchema.options}
            values={additives}
            onChange={(values) => selectSubstances({ additives: values })}
          />
        </Card>
      </FormBody>
    </FestivalScreen>
  );
}

export function DeclarationScreen(): ReactElement {
  const item = useMenu().itemsById[useLocalSearchParams<{ articleId: string }>().articleId];
  return item ? <DeclarationEditor item={item} /> : <NotFoundScreen />;
}
