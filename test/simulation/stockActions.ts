import assert from 'node:assert/strict';
import { createStockMovement } from '@wimpel/domain/stock/stockMovement';

export const STOCK_ACTIONS = {
  moveStock: {
    weight: 3,
    permission: 'administer',
    run(device, random) {
      const [ingredientId] = Object.keys(device.view.settings.ingredient);
      const kind = random.drawItem(['purchase', 'count', 'waste']);
      const draft = { kind, qtyMilli: random.drawInt(1, 9000), costCents: kind === 'purchase' ? 1000 : null };
      return device.commit(({ createId }) => [createStockMovement(createId(), ingredientId, draft)]);
    },
  },
};

export const STOCK_INVARIANTS = {
  'devices show the nodes’ stock': ({ tables, devices }) => {
    for (const { view } of devices) {
      for (const row of tables.stock_levels) assert.equal(view.totals.stock[row.ingredient_id].qtyMilli, row.qty_milli);
    }
  },
};
