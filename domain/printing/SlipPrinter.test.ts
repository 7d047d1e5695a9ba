import { connect } from 'node:net';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { FakePrinter } from '@/dev/fakes/FakePrinter';
import { createSlipPrinter } from './SlipPrinter';

let printer;

beforeEach(async () => {
  printer = await new FakePrinter().start();
});

afterEach(() => printer.stop());

function printSlip(statusCheck = 'required') {
  const { host, port } = printer;
  const blocks = [{ type: 'text', text: 'Bratwurst' }];
  return createSlipPrinter(connect).print({ host, port, statusCheck, blocks, columnCount: 42, codePage: 'cp858' });
}

it('reports a confirmed slip as printed', async () => {
  expect(await printSlip()).toEqual({ outcome: 'printed' });
  expect(printer.slips).toMatchObject([{ text: 'Bratwurst' }]);
});

it('fails if the connection is refused', async () => {
  await printer.stop();

  expect(await printSlip()).toEqual({ outcome: 'failed', cause: 'unreachable', mayHavePrinted: false });
});

it.each([
  ['hanging', 'noResponse', false],
  ['paperOut', 'paperOut', false],
  ['coverOpen', 'coverOpen', false],
  ['closesMidSlip', 'connectionLost', true],
  ['paperEndsMidSlip', 'paperOut', true],
])('fails in mode %s with cause %s', async (mode, cause, mayHavePrinted) => {
  printer.mode = mode;

  expect(await printSlip()).toEqual({ outcome: 'failed', cause, mayHavePrinted });
});

it.each(['optional', 'none'])('prints unconfirmed without status replies if statusCheck is %s', async (statusCheck) => {
  printer.mode = 'noStatusReplies';

  expect(await printSlip(statusCheck)).toEqual({ outcome: 'unconfirmed' });
  await expect.poll(() => printer.slips).toMatchObject([{ text: 'Bratwurst' }]);
});
