import { FESTIVAL_DEFAULTS } from '@wimpel/domain/festivals/festival';
import { mapValues } from 'es-toolkit';
import { seedTaxSettings } from '@/dev/demo/seedTaxSettings';
import { writeClosing, writeSale } from '../support/fiscalActions';
import { savePrinterSetting } from '../support/printingFixtures';
import { addBeerRecipe } from '../support/stockFixtures';
import { createTestFestival } from '../support/testFestival';

function listIds(items) {
  return items.map((item) => item.id);
}

/** Creates a club with all modules and some data. `idsByName` and `receipt` are for an `InputGenerator`. */
export async function createFuzzedClub(server) {
  const festival = await createTestFestival(server, { modules: mapValues(FESTIVAL_DEFAULTS.modules, () => true) });
  await seedTaxSettings(server.context, festival.clubId);
  const { lagerId } = await addBeerRecipe(server, festival);
  const printer = await festival.runWrite((write) =>
    savePrinterSetting(write, festival.menu, { host: 'printer.invalid', port: 9100 }),
  );
  const timeMs = server.clock.now();
  const register = festival.createRegister('cashier');
  const { order } = register.takeOrder(timeMs, 4, [[5, 'Sausage']]);
  const receipt = writeSale(register, [[2, 'Beer']], { timeMs });
  writeClosing(register, { timeMs });
  await festival.bookRegisters(register);

  const idsByName = {
    club: [festival.clubId],
    festival: [festival.festivalId],
    author: [festival.userIds.admin],
    member: [festival.userIds.waiter],
    user: [festival.userIds.cashier],
    category: listIds(festival.menu.categories),
    categories: listIds(festival.menu.categories),
    article: listIds(festival.menu.items),
    ingredient: [lagerId],
    printer: [printer.id],
    slip: listIds(await festival.listRows('slips')),
    order: [order.id],
    line: listIds(order.lines),
    receipt: [receipt.id],
    shift: [receipt.shiftId],
  };
  return { ...festival, ...(await festival.getTokens('admin')), idsByName, receipt };
}
