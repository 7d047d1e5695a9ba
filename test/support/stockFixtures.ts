import { createStockMovement } from '@wimpel/domain/stock/stockMovement';
import { loadStockLevels } from '@wimpel/server/stock/stockQueries';
import { ScriptedRegister } from '@/dev/demo/ScriptedRegister';
import { getSeededIngredientId, seedMenuSettings } from '@/dev/demo/seedStock';

/** A 50 l keg for €140. */
export const LAGER = { name: 'Lager', unit: 'l', packQtyMilli: 50_000, packCostCents: 14_000, lowQtyMilli: 0 };

/** Adds the ingredient `LAGER` and a recipe of 0.5 l per Beer. Returns the test festival with helpers for it. */
export async function addBeerRecipe(server, festival) {
  const { clubId, festivalId } = festival;
  const lagerId = getSeededIngredientId(festival, LAGER.name);
  const beerId = festival.menu.items.find((item) => item.label === 'Beer').id;
  const stocked = await seedMenuSettings(server.context, festival, [
    { ...LAGER, type: 'ingredient', id: lagerId, festivalId: null, isArchived: false },
    { type: 'recipe', id: beerId, festivalId, isArchived: false, lines: [{ ingredientId: lagerId, qtyMilli: 500 }] },
  ]);

  return {
    ...stocked,
    lagerId,
    beerId,
    createRegister: (role) => new ScriptedRegister(stocked, role),
    async bookMovement(kind, qtyMilli, timeMs = server.clock.now()) {
      const register = this.createRegister('admin');
      register.write(timeMs, ({ createId }) => [createStockMovement(createId(), lagerId, { kind, qtyMilli })]);
      await festival.bookRegisters(register);
    },
    getLagerMilli: async () => (await loadStockLevels({ db: server.context.db, clubId }))[lagerId]?.qtyMilli ?? 0,
  };
}
