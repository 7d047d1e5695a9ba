import { costGroupSchema, type Expense } from '@wimpel/domain/expenses/expense';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/shell/DateField';
import { DeleteSheet } from '@/components/shell/DeleteSheet';
import { FormSheet } from '@/components/shell/FormSheet';
import { Button } from '@/components/ui/Button';
import { AmountField } from '@/components/ui/form/AmountField';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { TextField } from '@/components/ui/form/TextField';
import { useArchiveExpense, useExpenseForm } from '@/hooks/expenses/useExpenses';

interface ExpenseSheetProps {
  expense?: Expense;
  onClose: () => void;
}

export function ExpenseSheet({ expense, onClose }: ExpenseSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useExpenseForm(expense, onClose);
  const { control } = form;
  const archiveExpense = useArchiveExpense();
  const [isDeleting, setIsDeleting] = useState(false);

  if (expense && isDeleting) {
    return (
      <DeleteSheet
        name={expense.label}
        message={t('expenses.deleteMessage')}
        onDelete={() => archiveExpense(expense.id).then(onClose)}
        onClose={() => setIsDeleting(false)}
      />
    );
  }
  return (
    <FormSheet title={t(expense ? 'expenses.edit' : 'expenses.add')} form={form} onClose={onClose}>
      <TextField
        control={control}
        name="label"
        label={t('expenses.label')}
        placeholder={t('expenses.labelPlaceholder')}
      />
      <AmountField control={control} name="amountCents" label={t('expenses.amount')} />
      <DateField control={control} name="date" label={t('expenses.date')} />
      <ChoiceField
        control={control}
        name="costGroup"
        label={t('expenses.costGroup')}
        hint={t('expenses.costGroupHint')}
        options={costGroupSchema.options.map((value) => ({ value, label: t(`expenses.costGroups.${value}`) }))}
      />
      {expense && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
    </FormSheet>
  );
}
