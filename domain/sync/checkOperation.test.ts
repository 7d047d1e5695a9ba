import { expect, it } from 'vitest';
import { FESTIVAL_DEFAULTS } from '../festivals/festival';
import { checkOperation } from './checkOperation';

const [BEFORE_CHANGE, CHANGED_AT, AFTER_CHANGE] = ['17', '18', '19'].map((hour) => `2027-07-10T${hour}:00:00.000Z`);
const DEPOSIT_OFF = { modules: { deposit: false }, modulesDisabledAt: { deposit: CHANGED_AT } };
const WAITER_GRANT = { festivalId: 'festival', role: 'waiter', isArchived: false };
const REVOKED_GRANTS = [{ ...WAITER_GRANT, isArchived: true }];

function checkOrder({ festival = {}, authorGrants = [WAITER_GRANT], depositCents = 200, ...operation }) {
  const records = [{ type: 'order', source: 'staff', lines: [{ depositCents }] }];
  const { refusal, flags } = checkOperation(
    { authorId: 'lena', knownRoles: ['waiter'], knownFestivalUpdatedAt: CHANGED_AT, records, ...operation },
    { festival: { ...FESTIVAL_DEFAULTS, id: 'festival', updatedAt: CHANGED_AT, ...festival }, authorGrants },
  );
  return refusal ? { refusalCode: refusal.code } : { flags };
}

it('accepts a record of an enabled module', () => {
  expect(checkOrder({})).toEqual({ flags: [] });
});

it('refuses a record of a module that the device knew to be disabled', () => {
  expect(checkOrder({ festival: DEPOSIT_OFF })).toEqual({ refusalCode: 'moduleDisabled' });
});

it('accepts a record that does not use the disabled module', () => {
  expect(checkOrder({ festival: DEPOSIT_OFF, depositCents: 0 })).toEqual({ flags: [] });
});

it('flags a record written before the device learned that its module is disabled', () => {
  expect(checkOrder({ festival: DEPOSIT_OFF, knownFestivalUpdatedAt: BEFORE_CHANGE })).toEqual({
    flags: ['moduleDisabled'],
  });
});

it('flags a record from a device that knows a newer festival version than the node', () => {
  expect(checkOrder({ festival: DEPOSIT_OFF, knownFestivalUpdatedAt: AFTER_CHANGE })).toEqual({
    flags: ['moduleDisabled'],
  });
});

it('refuses a record of a module that was never enabled', () => {
  const festival = { ...DEPOSIT_OFF, modulesDisabledAt: {} };

  expect(checkOrder({ festival, knownFestivalUpdatedAt: BEFORE_CHANGE })).toEqual({ refusalCode: 'moduleDisabled' });
});

it('refuses a new order at a closed festival', () => {
  expect(checkOrder({ festival: { status: 'closed' } })).toEqual({ refusalCode: 'festivalClosed' });
});

it('flags an order queued before the festival was closed', () => {
  expect(checkOrder({ festival: { status: 'closed' }, knownFestivalUpdatedAt: BEFORE_CHANGE })).toEqual({
    flags: ['festivalClosed'],
  });
});

it('flags an order queued before the role was revoked', () => {
  expect(checkOrder({ authorGrants: REVOKED_GRANTS })).toEqual({ flags: ['roleRevoked'] });
});

it('refuses an author who claims a role that was never granted', () => {
  expect(checkOrder({ authorGrants: [] })).toEqual({ refusalCode: 'forbidden' });
});
