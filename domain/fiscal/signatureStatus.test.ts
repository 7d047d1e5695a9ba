import { expect, it } from 'vitest';
import { getSignatureState, SIGNING_TIMEOUT_MS } from './signatureStatus';

const CREATED_AT = '2027-07-10T18:00:00.000Z';
const OVERDUE_MS = Date.parse(CREATED_AT) + SIGNING_TIMEOUT_MS + 1;
const ALWAYS_ON = { modules: { fiscal: true }, fiscalSwitchedAt: [] };
const NO_SIGNATURE = { signature: null, isModuleDown: false };

it('is signing right after the payment', () => {
  expect(getSignatureState(ALWAYS_ON, CREATED_AT, NO_SIGNATURE, Date.parse(CREATED_AT)).status).toBe('signing');
});

it('is unsigned after the timeout', () => {
  expect(getSignatureState(ALWAYS_ON, CREATED_AT, NO_SIGNATURE, OVERDUE_MS).status).toBe('unsigned');
});

it('claims no outage if no node has answered', () => {
  expect(getSignatureState(ALWAYS_ON, CREATED_AT, undefined, OVERDUE_MS).status).toBe('unknown');
});

it('stays unsigned after the module is switched off', () => {
  const festival = { modules: { fiscal: false }, fiscalSwitchedAt: ['2027-07-10T19:00:00.000Z'] };

  expect(getSignatureState(festival, CREATED_AT, NO_SIGNATURE, OVERDUE_MS).status).toBe('unsigned');
});

it('stays disabled after the module is switched on', () => {
  const festival = { modules: { fiscal: true }, fiscalSwitchedAt: ['2027-07-10T19:00:00.000Z'] };

  expect(getSignatureState(festival, CREATED_AT, NO_SIGNATURE, OVERDUE_MS).status).toBe('disabled');
});
