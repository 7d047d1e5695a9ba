import { MINUTE_MS } from '@wimpel/domain/common/time';
import type { ServerContext } from '@wimpel/server/context';
import { bookScriptedRegisters } from './bookScriptedRegisters';
import { ScriptedRegister } from './ScriptedRegister';
import type { SeededFestival } from './seedClub';

export function seedOpenTables(context: ServerContext, seeded: SeededFestival): Promise<void> {
  const waiter = new ScriptedRegister(seeded, 'waiter');
  const admin = new ScriptedRegister(seeded, 'admin');
  const counter = new ScriptedRegister(seeded, 'counter');
  const subtractMinutes = (minutes: number): number => context.clock.now() - minutes * MINUTE_MS;

  counter.deliverOrder(
    subtractMinutes(31),
    waiter.takeOrder(subtractMinutes(35), 21, [
      [3, 'Festbier'],
      [2, 'Steakweck'],
      [1, 'Brezel'],
    ]),
  );
  counter.deliverOrder(
    subtractMinutes(20),
    waiter.takeOrder(subtractMinutes(23), 5, [
      [2, 'Weizen'],
      [1, 'Bratwurst', { note: 'Ohne Senf' }],
    ]),
  );
  admin.takeOrder(subtractMinutes(11), 31, [
    [3, 'Bratwurst'],
    [2, 'Pommes'],
    [1, 'Steakweck', { note: 'Ohne Zwiebeln' }],
  ]);
  waiter.takeOrder(subtractMinutes(7), 14, [
    [2, 'Bratwurst'],
    [1, 'Pommes', { takeAway: true }],
  ]);
  waiter.takeOrder(subtractMinutes(4), 9, [
    [4, 'Steakweck'],
    [3, 'Helles'],
  ]);
  admin.takeOrder(subtractMinutes(3), 40, [
    [2, 'Currywurst'],
    [2, 'Riesling'],
  ]);
  waiter.takeOrder(subtractMinutes(1), 22, [
    [2, 'Kaffee'],
    [2, 'Käsekuchen'],
  ]);

  return bookScriptedRegisters(context, [waiter, admin, counter]);
}
