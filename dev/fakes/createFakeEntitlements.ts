import { formatMoney } from '@wimpel/domain/formatting/formatMoney';
import { planSchema, type Plan } from '@wimpel/domain/plans/entitlement';
import { noop } from 'es-toolkit';
import { readJson, writeJson } from '@/services/storage/jsonStorage';
import type { CoreAdapters } from '@/types/adapters';
import type { Entitlements, StorePurchase } from '@/types/entitlements';
import { createFakeProof } from './fakePurchases';

const UNFINISHED_KEY = 'fakeStore/unfinished';
const PRICE_CENTS: Record<Plan, number> = { festival_ticket: 4900, annual_plan: 19_900, annual_plan_upgrade: 15_000 };

/** Set `fakeStoreOutcome` on the global object, in a test or the debugger, to see the other states. */
function getOutcome(): 'pending' | 'cancelled' | 'failed' | 'unavailable' | undefined {
  return Reflect.get(globalThis, 'fakeStoreOutcome');
}

/** A store that grants every plan without payment. Like a real one, it keeps a purchase until it is finished. */
export function createFakeEntitlements({
  storage,
  createId,
}: Pick<CoreAdapters, 'storage' | 'createId'>): Entitlements {
  const listUnfinished = async (): Promise<StorePurchase[]> =>
    (await readJson<StorePurchase[]>(storage, UNFINISHED_KEY)) ?? [];

  return {
    store: 'apple',
    async listPrices() {
      if (getOutcome() === 'unavailable') throw new Error('fakeStoreOutcome is unavailable');
      return planSchema.options.map((plan) => ({
        productId: plan,
        displayPrice: formatMoney(PRICE_CENTS[plan], 'de'),
        amount: PRICE_CENTS[plan] / 100,
        currency: 'EUR',
      }));
    },
    async purchase(plan, clubId) {
      const status = getOutcome();
      if (status === 'pending' || status === 'cancelled') return { status };
      if (status) throw new Error(`fakeStoreOutcome is ${status}`);
      const id = createId();
      const purchase = { id, productId: plan, token: createFakeProof(plan, clubId, id).token };
      await writeJson(storage, UNFINISHED_KEY, [...(await listUnfinished()), purchase]);
      return { status: 'purchased', purchase };
    },
    restore: listUnfinished,
    listUnfinished,
    async finishPurchase(purchaseId) {
      const remaining = (await listUnfinished()).filter(({ id }) => id !== purchaseId);
      await writeJson(storage, UNFINISHED_KEY, remaining);
    },
    subscribe: () => noop,
  };
}
