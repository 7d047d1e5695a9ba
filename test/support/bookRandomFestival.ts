import { createCancellation, createLineChange } from '@wimpel/domain/orders/lineActions';
import { createDepositReturn } from '@wimpel/domain/receipts/depositReturns';
import { createShiftOpening } from '@wimpel/domain/registers/registerState';
import { CASH_BOOK_KINDS, createCounterEntry } from '@wimpel/domain/shifts/cashBook';
import { summarizeOpenShift } from '@wimpel/domain/shifts/shiftSummary';
import { range } from 'es-toolkit';
import { writeCashEntry, writeClosing, writeReversal, writeSale } from './fiscalActions';
import { createVoucher, returnSteins } from './OrderScenario';

const MAX_STEP_COUNT = 60;
const STEP_DURATION_MS = 60_000;

function drawLines(random) {
  return range(random.drawInt(1, 4)).map(() => [
    random.drawInt(1, 5),
    random.drawItem(['Beer', 'Cola', 'Stein', 'Sausage', 'Fries']),
    { ownUse: random.drawBoolean(15), takeAway: random.drawBoolean(20) },
  ]);
}

function sellOrder({ random, register, timeMs, club, receipts }) {
  const vouchers = [null, null, createVoucher('fixed', 500), createVoucher('percent', random.drawItem([15, 33, 100]))];
  const payment = {
    timeMs,
    club,
    tipCents: random.drawItem([0, 0, 37, 150]),
    voucher: random.drawItem(vouchers),
    depositReturns: random.drawBoolean(25) ? returnSteins(random.drawInt(1, 6)) : [],
  };
  receipts.push(writeSale(register, drawLines(random), payment));
}

function editOrder({ random, register, timeMs }) {
  const [line] = register.takeOrder(timeMs, 4, drawLines(random)).lines;
  const kind = random.drawItem(['cancellation', 'writeOff', 'change']);
  register.write(timeMs, ({ createId }) =>
    kind === 'change'
      ? createLineChange({ line, qty: 2, reason: 'Changed' }, createId)
      : [createCancellation({ line, qty: 1 }, { kind, reason: 'Guest left' }, createId)],
  );
}

function reverseReceipt({ random, register, timeMs, receipts }) {
  const original = receipts.pop();
  if (!original) return;
  const qtyByLineId = Object.fromEntries(original.lines.map((line) => [line.lineId, random.drawInt(1, line.qty)]));
  writeReversal(register, original, {
    timeMs,
    qtyByLineId,
    cancelsLines: random.drawBoolean(),
    refundsTip: random.drawBoolean(),
  });
}

function returnDeposit({ random, register, timeMs, club, receipts }) {
  const steins = returnSteins(random.drawInt(1, 4));
  receipts.push(register.write(timeMs, (context) => createDepositReturn(club, steins, context)).at(-1));
}

function moveCash({ random, register, timeMs }) {
  const direction = random.drawItem(['in', 'out']);
  const kind = random.drawItem(CASH_BOOK_KINDS[direction]);
  const entry = writeCashEntry(register, { timeMs, direction, kind, amountCents: random.drawInt(1, 5000) });
  if (random.drawBoolean(30))
    register.write(timeMs, (context) => createCounterEntry({ entry, laterEntries: [], reason: 'Mistake' }, context));
}

function openOrCloseShift({ random, register, timeMs, club }) {
  if (register.state.openShift)
    writeClosing(register, { timeMs, club, differenceCents: random.drawItem([0, -250, 40]) });
  else register.write(timeMs, (context) => [createShiftOpening(random.drawItem([0, 15_000]), context)]);
}

/** The register does not learn of it, so its later sales are late operations. */
function closeShiftRemotely({ random, register, lead, timeMs, club, remotelyClosedIds }) {
  const summary = summarizeOpenShift(register.state);
  if (!summary) return;
  writeClosing(lead, { timeMs, club, summary, differenceCents: random.drawInt(-500, 500) });
  remotelyClosedIds.add(summary.shift.id);
}

function editClub({ random, club }) {
  Object.assign(club, { isSmallBusiness: random.drawBoolean(30), tipRecipient: random.drawItem(['staff', 'club']) });
}

function cloneDevice({ festival, register, registers }) {
  const { registerId, state, sequence } = register;
  registers.push(Object.assign(festival.createRegister('cashier'), { registerId, state, sequence }));
}

const ACTIONS = [
  ...Array(6).fill(sellOrder),
  editOrder,
  editOrder,
  reverseReceipt,
  reverseReceipt,
  returnDeposit,
  moveCash,
  openOrCloseShift,
  openOrCloseShift,
  closeShiftRemotely,
  editClub,
  cloneDevice,
];

/** Books the hour before now with random actions, and leaves no shift open. */
export async function bookRandomFestival(festival, random) {
  const lead = festival.createRegister('admin');
  const registers = range(random.drawInt(1, 3)).map(() => festival.createRegister('cashier'));
  const world = {
    festival,
    random,
    lead,
    registers,
    club: { ...festival.club },
    receipts: [],
    remotelyClosedIds: new Set(),
  };
  const startMs = Date.now() - MAX_STEP_COUNT * STEP_DURATION_MS;

  lead.takeOrder(startMs, 9, drawLines(random));
  for (const step of range(random.drawInt(1, MAX_STEP_COUNT))) {
    const runAction = random.drawItem(ACTIONS);
    runAction({ ...world, register: random.drawItem(registers), timeMs: startMs + step * STEP_DURATION_MS });
  }
  for (const register of registers) {
    const { openShift } = register.state;
    if (openShift && !world.remotelyClosedIds.has(openShift.id)) writeClosing(register);
  }
  await festival.bookRegisters(lead, ...registers);
}
