import type { Expense, ExpenseRequest } from '@wimpel/domain/expenses/expense';
import type { FestivalApi } from './FestivalApi';

export function saveExpense(api: FestivalApi, id: string, body: ExpenseRequest): Promise<Expense> {
  return api.request({ method: 'PUT', path: `/expenses/${id}`, body });
}

export function archiveExpense(api: FestivalApi, id: string): Promise<Expense> {
  return api.request({ method: 'DELETE', path: `/expenses/${id}` });
}
