import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { OrderScenario, SAUSAGE } from '@/test/support/OrderScenario';
import { createSlipDrafts } from './createSlipDrafts';
import { listKitchenEntries } from './listKitchenEntries';

const PRINTERS = [{ id: randomUUID(), categoryIds: [SAUSAGE.categoryId] }];
const [FIRST_ENTRY, SECOND_ENTRY] = listKitchenEntries([], new OrderScenario([SAUSAGE, SAUSAGE]).records);

function listSlipIds(entries) {
  return createSlipDrafts(entries, PRINTERS).map((draft) => draft.slipId);
}

it('gives an order the same slip id after it was moved', () => {
  expect(listSlipIds([{ ...FIRST_ENTRY, tableNo: 3 }])).toEqual(listSlipIds([FIRST_ENTRY]));
});

it('gives each table of an order its own slip', () => {
  const drafts = createSlipDrafts([FIRST_ENTRY, { ...SECOND_ENTRY, tableNo: 3 }], PRINTERS);

  expect(drafts.map((draft) => draft.content.tableNo)).toEqual([7, 3]);
});
