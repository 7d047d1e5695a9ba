import { CASH_BOOK_KINDS, cashDirectionSchema } from '@wimpel/domain/shifts/cashBook';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shell/FormSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AmountField } from '@/components/ui/form/AmountField';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { ReasonField } from '@/components/ui/form/ReasonField';
import { useCashBookForm } from '@/hooks/cash/cashBookForms';

export function CashBookSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useCashBookForm(onClose);
  const { direction, kind } = form.watch();
  const presetKey = kind === 'safeTransfer' && direction === 'in' ? 'fromSafe' : kind;

  return (
    <FormSheet
      title={t('cash.cashBook')}
      form={form}
      submitButton={{ label: t(`cash.book.${direction}`) }}
      onClose={onClose}
    >
      <SegmentedControl
        options={cashDirectionSchema.options.map((value) => ({ value, label: t(`cash.directions.${value}`) }))}
        value={direction}
        onChange={(value) => {
          form.setValue('direction', value);
          form.setValue('kind', 'safeTransfer');
        }}
      />
      <AmountField control={form.control} name="amountCents" label={t('cash.amount')} />
      <ChoiceField
        control={form.control}
        name="kind"
        label={t('cash.kind')}
        options={CASH_BOOK_KINDS[direction].map((value) => ({ value, label: t(`cash.kinds.${value}`) }))}
      />
      <ReasonField
        control={form.control}
        name="reason"
        presets={t(`cash.reasons.${presetKey}`, { returnObjects: true })}
      />
    </FormSheet>
  );
}
