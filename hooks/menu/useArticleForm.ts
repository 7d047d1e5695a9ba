import { idSchema, priceCentsSchema } from '@wimpel/domain/common/schemas';
import { formatPlainAmount } from '@wimpel/domain/formatting/formatMoney';
import {
  articleRequestSchema,
  VAT_RATE_BY_CLASS,
  vatClassSchema,
  type Article,
  type VatClass,
} from '@wimpel/domain/menu/menuSettings';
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

const DEFAULTS_BY_CLASS = {
  food: { color: 'red', icon: 'silverware-fork-knife' },
  drink: { color: 'sky', icon: 'cup' },
} as const;

const articleFormSchema = articleRequestSchema.omit({ vatRate: true, takeAwayVatRate: true, icon: true }).extend({
  priceCents: amountTextSchema.pipe(priceCentsSchema),
  depositCents: optionalAmountTextSchema.pipe(priceCentsSchema),
  vatClass: vatClassSchema,
  categoryId: idSchema.nullable(),
});

export type ArticleForm = SchemaForm<z.input<typeof articleFormSchema>, z.output<typeof articleFormSchema>>;

export function useArticleForm(article: Article | undefined, onSaved: () => void): ArticleForm {
  const { t } = useTranslation();
  const language = useLanguage();
  const { createId } = useAppContext().adapters;
  const { categories } = useMenu();
  const newId = useNewId();
  const saveArticle = useSaveSettings(menuApi.saveArticle);
  const saveCategory = useSaveSettings(menuApi.saveCategory);
  const storedClass = article && (article.vatRate === VAT_RATE_BY_CLASS.drink ? 'drink' : 'food');

  /** Returns the id of the category "Food" or "Drinks", and creates it if needed. */
  async function ensureDefaultCategory(vatClass: VatClass): Promise<string> {
    const name = t(`menu.defaultCategories.${vatClass}`);
    const existing = categories.find((category) => category.name === name);
    const request = { name, color: DEFAULTS_BY_CLASS[vatClass].color, notePresets: [], expectedUpdatedAt: null };
    return (existing ?? (await saveCategory(createId(), request))).id;
  }

  return useSchemaForm({
    schema: articleFormSchema,
    defaultValues: {
      name: article?.name ?? '',
      variant: article?.variant ?? '',
      priceCents: article ? formatPlainAmount(article.priceCents, language) : '',
      depositCents: article?.depositCents ? formatPlainAmount(article.depositCents, language) : '',
      vatClass: storedClass,
      categoryId: article?.categoryId ?? null,
      clusterId: article?.clusterId ?? null,
      active: article?.active ?? true,
      expectedUpdatedAt: article?.updatedAt ?? null,
    },
    async onSubmit({ vatClass, categoryId, ...fields }) {
      await saveArticle(article?.id ?? newId, {
        ...fields,
        categoryId: categoryId ?? (await ensureDefaultCategory(vatClass)),
        icon: article?.icon ?? DEFAULTS_BY_CLASS[vatClass].icon,
        vatRate: VAT_RATE_BY_CLASS[vatClass],
        takeAwayVatRate: VAT_RATE_BY_CLASS[vatClass],
      });
      onSaved();
    },
  });
}
