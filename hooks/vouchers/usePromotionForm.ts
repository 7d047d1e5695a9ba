import { formatPlainAmount } from '@wimpel/domain/formatting/formatMoney';
import { amountTextSchema } from '@wimpel/domain/money/amountTextSchema';
import { countTextSchema, requiredCountTextSchema } from '@wimpel/domain/money/countTextSchema';
import { editVersionSchema } from '@wimpel/domain/settings/settingBase';
import {
  batchSizeSchema,
  isVoucherBatch,
  percentSchema,
  promotionSchema,
  voucherCodeSchema,
  type Promotion,
  type PromotionRequest,
} from '@wimpel/domain/vouchers/promotion';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useLanguage } from '@/hooks/useLanguage';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { savePromotion } from '@/services/api/cashApi';

const valueFieldsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('fixed'),
    valueCents: amountTextSchema.pipe(promotionSchema.shape.value),
    percent: z.string(),
  }),
  z.object({
    kind: z.literal('percent'),
    valueCents: z.string(),
    percent: requiredCountTextSchema.pipe(percentSchema),
  }),
]);

const codeFieldsSchema = z.discriminatedUnion('mode', [
  z.object({
    mode: z.literal('code'),
    code: voucherCodeSchema,
    maxUses: countTextSchema.pipe(promotionSchema.shape.maxUses),
    batchSize: z.string(),
  }),
  z.object({
    mode: z.literal('batch'),
    code: z.string(),
    maxUses: z.string(),
    batchSize: requiredCountTextSchema.pipe(batchSizeSchema),
  }),
]);

const promotionFormSchema = promotionSchema
  .pick({ name: true, isActive: true })
  .extend(editVersionSchema.shape)
  .and(valueFieldsSchema)
  .and(codeFieldsSchema)
  .transform((values): PromotionRequest => ({
    ...pick(values, ['name', 'kind', 'isActive', 'expectedUpdatedAt']),
    value: values.kind === 'fixed' ? values.valueCents : values.percent,
    codeSource: values.mode === 'code' ? pick(values, ['code', 'maxUses']) : pick(values, ['batchSize']),
  }));

type PromotionValues = z.input<typeof promotionFormSchema>;

export type PromotionForm = SchemaForm<PromotionValues, PromotionRequest>;

export function usePromotionForm(promotion: Promotion | undefined, onSaved: (id: string) => void): PromotionForm {
  const language = useLanguage();
  const newId = useNewId();
  const save = useSaveSettings(savePromotion);
  const id = promotion?.id ?? newId;

  return useSchemaForm({
    schema: promotionFormSchema,
    defaultValues: {
      name: promotion?.name ?? '',
      isActive: promotion?.isActive ?? true,
      expectedUpdatedAt: promotion?.updatedAt ?? null,
      kind: promotion?.kind ?? 'fixed',
      valueCents: promotion?.kind === 'fixed' ? formatPlainAmount(promotion.value, language) : '',
      percent: promotion?.kind === 'percent' ? String(promotion.value) : '',
      mode: !promotion || isVoucherBatch(promotion) ? 'batch' : 'code',
      code: promotion?.codes[0] ?? '',
      maxUses: String(promotion?.maxUses ?? ''),
      batchSize: String(promotion?.codes.length ?? ''),
    },
    onSubmit: (request) => save(id, request),
    onSuccess: () => onSaved(id),
  });
}
