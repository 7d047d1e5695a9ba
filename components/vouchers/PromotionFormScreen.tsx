import { promotionKindSchema, type Promotion } from '@wimpel/domain/vouchers/promotion';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { FormBody } from '@/components/shell/FormBody';
import { goBack } from '@/components/shell/goBack';
import { Card } from '@/components/ui/Card';
import { AmountField } from '@/components/ui/form/AmountField';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { usePromotionForm } from '@/hooks/vouchers/usePromotionForm';

const CODE_MODES = ['batch', 'code'] as const;

/** Without `promotion` it creates one. Codes cannot be edited, because they may be printed already. */
export function PromotionFormScreen({ promotion }: { promotion?: Promotion }): ReactElement {
  const { t } = useTranslation();
  const form = usePromotionForm(promotion, (id) => (promotion ? goBack() : router.replace(`/admin/vouchers/${id}`)));
  const { control } = form;
  const { kind, mode } = form.watch();
  const isNew = !promotion;

  return (
    <FestivalScreen title={t(isNew ? 'vouchers.create' : 'vouchers.edit')} subtitle={promotion?.name}>
      <FormBody form={form}>
        <Card>
          <TextField
            control={control}
            name="name"
            label={t('common.name')}
            placeholder={t('vouchers.namePlaceholder')}
          />
          <ChoiceField
            control={control}
            name="kind"
            label={t('vouchers.kind')}
            appearance="segments"
            options={promotionKindSchema.options.map((value) => ({ value, label: t(`vouchers.kinds.${value}`) }))}
          />
          {kind === 'fixed' && (
            <AmountField control={control} name="valueCents" label={t('vouchers.value')} hint={t('vouchers.terms')} />
          )}
          {kind === 'percent' && (
            <AmountField
              control={control}
              name="percent"
              label={t('vouchers.value')}
              hint={t('vouchers.terms')}
              unit="%"
              inputMode="numeric"
            />
          )}
        </Card>
        <Card>
          {isNew && (
            <ChoiceField
              control={control}
              name="mode"
              label={t('vouchers.codes')}
              hint={t(`vouchers.modeHints.${mode}`)}
              appearance="segments"
              options={CODE_MODES.map((value) => ({ value, label: t(`vouchers.modes.${value}`) }))}
            />
          )}
          {isNew && mode === 'batch' && (
            <TextField control={control} name="batchSize" label={t('vouchers.batchSize')} inputMode="numeric" />
          )}
          {isNew && mode === 'code' && (
            <TextField
              control={control}
              name="code"
              label={t('vouchers.code')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
          {mode === 'code' && (
            <TextField
              control={control}
              name="maxUses"
              label={t('vouchers.maxUses')}
              placeholder={t('vouchers.unlimited')}
              inputMode="numeric"
            />
          )}
          {!isNew && (
            <SwitchField
              control={control}
              name="isActive"
              title={t('vouchers.active')}
              subtitle={t('vouchers.activeHint')}
            />
          )}
        </Card>
      </FormBody>
    </FestivalScreen>
  );
}
