import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { it } from '@/test/support/serverTest';

const TENT_HIRE = { label: 'Tent hire', amountCents: 185_000, date: '2027-07-07', costGroup: 'equipment' };

async function saveExpense(festival, role, changes = {}) {
  const http = await festival.createHttpClient(role);
  return http.put(`/festivals/${festival.festivalId}/expenses/${randomUUID()}`, { ...TENT_HIRE, ...changes });
}

it('refuses an expense from a cashier', async ({ festival }) => {
  expect(await saveExpense(festival, 'cashier')).toMatchObject({ status: 403 });
});

it('names the field of an impossible date', async ({ festival }) => {
  expect(await saveExpense(festival, 'admin', { date: '2027-02-30' })).toMatchObject({ body: { field: 'date' } });
});

it('sends no expense to a waiter’s device', async ({ festival }) => {
  expect(await saveExpense(festival, 'admin')).toMatchObject({ status: 200 });

  expect((await festival.startDevice('waiter')).view.settings.expense).toEqual({});
});
