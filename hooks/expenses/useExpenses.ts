import { expenseRequestSchema, type Expense } from '@wimpel/domain/expenses/expense';
import { formatPlainAmount } from '@wimpel/domain/formatting/formatMoney';
import { amountTextSchema } from '@wimpel/domain/money/amountTextSchema';
import { format } from 'date-fns/format';
import { orderBy } from 'es-toolkit';
import type { z } from 'zod';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useLanguage } from '@/hooks/useLanguage';
import { useNewId } from '@/hooks/useNewId';
import { useNow } from '@/hooks/useNow';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import * as expensesApi from '@/services/api/expensesApi';

const expenseFormSchema = expenseRequestSchema.extend({
  amountCents: amountTextSchema.pipe(expenseRequestSchema.shape.amountCents),
});

type ExpenseForm = SchemaForm<z.input<typeof expenseFormSchema>, z.output<typeof expenseFormSchema>>;

/** Returns the festival's expenses, newest first. */
export function useExpenses(): Expense[] {
  const expenses = Object.values(useFestivalView((view) => view.settings.expense));
  return orderBy(expenses, ['date', 'label'], ['desc', 'asc']).filter((expense) => !expense.isArchived);
}

export function useExpenseForm(expense: Expense | undefined, onSaved: () => void): ExpenseForm {
  const language = useLanguage();
  const today = format(useNow(), 'yyyy-MM-dd');
  const newId = useNewId();
  const saveExpense = useSaveSettings(expensesApi.saveExpense);

  return useSchemaForm({
    schema: expenseFormSchema,
    defaultValues: {
      label: expense?.label ?? '',
      amountCents: expense ? formatPlainAmount(expense.amountCents, language) : '',
      date: expense?.date ?? today,
      costGroup: expense?.costGroup,
      expectedUpdatedAt: expense?.updatedAt ?? null,
    },
    onSubmit: (request) => saveExpense(expense?.id ?? newId, request),
    onSuccess: onSaved,
  });
}

export function useArchiveExpense(): (id: string) => Promise<Expense> {
  return useSaveSettings(expensesApi.archiveExpense);
}
