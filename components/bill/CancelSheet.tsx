import { cancellationSchema } from '@wimpel/domain/orders/orderRecords';
import type { LineSelection } from '@wimpel/domain/orders/orderState';
import { calculateSelectionTotal } from '@wimpel/domain/orders/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shell/FormSheet';
import { ReasonField } from '@/components/ui/form/ReasonField';
import { StepperField } from '@/components/ui/form/StepperField';
import { useLineActions } from '@/hooks/bill/useLineActions';
import { useFormatMoney } from '@/hooks/useLanguage';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatQuantities } from '@/utils/formatQuantities';

const cancelFormSchema = cancellationSchema.pick({ qty: true, reason: true });

const TEXT_KEYS_BY_KIND = {
  cancellation: { title: 'bill.cancelTitle', submit: 'bill.cancelAmount', reasons: 'bill.cancelReasons' },
  writeOff: { title: 'bill.writeOffTitle', submit: 'bill.writeOffAmount', reasons: 'bill.writeOffReasons' },
} as const;

interface CancelSheetProps {
  kind: keyof typeof TEXT_KEYS_BY_KIND;
  /** The quantity of a single selection can be changed in the sheet. */
  selections: LineSelection[];
  onClose: () => void;
}

export function CancelSheet({ kind, selections, onClose }: CancelSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { cancelLines } = useLineActions();
  const textKeys = TEXT_KEYS_BY_KIND[kind];
  const single = selections.length === 1 ? selections[0] : undefined;
  const applyQuantity = (qty: number): LineSelection[] => (single ? [{ line: single.line, qty }] : selections);
  const form = useSchemaForm({
    schema: cancelFormSchema,
    defaultValues: { qty: single?.qty ?? 1, reason: '' },
    onSubmit: ({ qty, reason }) => cancelLines(applyQuantity(qty), { kind, reason }),
    onSuccess: onClose,
  });
  const cancelled = applyQuantity(form.watch('qty'));

  return (
    <FormSheet
      title={t(textKeys.title)}
      subtitle={formatQuantities(cancelled.map(({ line, qty }) => ({ name: line.name, qty })))}
      form={form}
      submitButton={{
        variant: 'danger',
        label: t(textKeys.submit, { amount: formatMoney(calculateSelectionTotal(cancelled)) }),
      }}
      onClose={onClose}
    >
      {single && single.line.unpaidQty > 1 && (
        <StepperField
          showsMax
          control={form.control}
          name="qty"
          label={t('common.quantity')}
          max={single.line.unpaidQty}
        />
      )}
      <ReasonField control={form.control} name="reason" presets={t(textKeys.reasons, { returnObjects: true })} />
    </FormSheet>
  );
}
