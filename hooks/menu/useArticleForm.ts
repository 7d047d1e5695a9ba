import type { Language } from '@wimpel/domain/accounts/authSchemas';
import { idSchema, priceCentsSchema } from '@wimpel/domain/common/schemas';
import { formatPlainAmount } from '@wimpel/domain/formatting/formatMoney';
import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import {
  articleIconSchema,
  articleRequestSchema,
  VAT_RATE_BY_CLASS,
  vatClassSchema,
  type Article,
  type VatClass,
} from '@wimpel/domain/menu/menuSettings';
import { suggestIcon } from '@wimpel/domain/menu/suggestIcon';
import { amountTextSchema, optionalAmountTextSchema } from '@wimpel/domain/money/amountTextSchema';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAppContext } from '@/contexts/AppContext';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useLanguage } from '@/hooks/useLanguage';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import * as menuApi from '@/services/api/menuApi';

const COLOR_BY_CLASS = { food: 'red', drink: 'sky' } as const;

const articleFormSchema = articleRequestSchema.extend({
  priceCents: amountTextSchema.pipe(priceCentsSchema),
  depositCents: optionalAmountTextSchema.pipe(priceCentsSchema),
  vatClass: vatClassSchema,
  /** `null` selects the default category of `vatClass`. */
  categoryId: idSchema.nullable(),
  /** `null` selects the icon that the name suggests. */
  icon: articleIconSchema.nullable(),
});

type ArticleFormValues = z.input<typeof articleFormSchema>;
export type ArticleForm = SchemaForm<ArticleFormValues, z.output<typeof articleFormSchema>>;

/** The values that "Save and add another" carries over to the next article. */
export type ArticlePreset = Pick<ArticleFormValues, 'vatClass' | 'vatRate' | 'takeAwayVatRate' | 'categoryId'>;

const BLANK_VALUES: Omit<ArticleFormValues, 'vatClass'> = {
  name: '',
  variant: '',
  priceCents: '',
  depositCents: '',
  vatRate: VAT_RATE_BY_CLASS.food,
  takeAwayVatRate: VAT_RATE_BY_CLASS.food,
  categoryId: null,
  clusterId: null,
  icon: null,
  active: true,
  expectedUpdatedAt: null,
};

function getStoredValues({ article, cluster }: MenuItem, language: Language): ArticleFormValues {
  return {
    ...article,
    variant: article.variant ?? '',
    priceCents: formatPlainAmount(article.priceCents, language),
    depositCents: article.depositCents > 0 ? formatPlainAmount(article.depositCents, language) : '',
    vatClass: article.vatRate === VAT_RATE_BY_CLASS.drink ? 'drink' : 'food',
    clusterId: cluster?.id ?? null,
    expectedUpdatedAt: article.updatedAt,
  };
}

export function useArticleForm(
  item: MenuItem | undefined,
  preset: ArticlePreset | undefined,
  onSaved: (article: Article, nextPreset: ArticlePreset) => void,
): ArticleForm {
  const { t } = useTranslation();
  const language = useLanguage();
  const { createId } = useAppContext().adapters;
  const { categories } = useMenu();
  const newId = useNewId();
  const saveArticle = useSaveSettings(menuApi.saveArticle);
  const saveCategory = useSaveSettings(menuApi.saveCategory);

  /** Returns the id of the category "Food" or "Drinks", and creates it if needed. */
  async function ensureDefaultCategory(vatClass: VatClass): Promise<string> {
    const name = t(`menu.defaultCategories.${vatClass}`);
    const existing = categories.find((category) => category.name === name);
    const request = { name, color: COLOR_BY_CLASS[vatClass], notePresets: [], expectedUpdatedAt: null };
    return (existing ?? (await saveCategory(createId(), request))).id;
  }

  return useSchemaForm({
    schema: articleFormSchema,
    defaultValues: item ? getStoredValues(item, language) : { ...BLANK_VALUES, ...preset },
    async onSubmit({ vatClass, categoryId, icon, ...fields }) {
      const article = await saveArticle(item?.id ?? newId, {
        ...fields,
        categoryId: categoryId ?? (await ensureDefaultCategory(vatClass)),
        icon: icon ?? suggestIcon(fields.name, vatClass),
      });
      onSaved(article, { vatClass, categoryId, vatRate: article.vatRate, takeAwayVatRate: article.takeAwayVatRate });
    },
  });
}
