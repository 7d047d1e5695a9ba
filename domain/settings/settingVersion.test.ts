import { expect, it } from 'vitest';
import { getNextUpdatedAt, isNewerVersion } from './settingVersion';

const updatedAt = '2027-07-10T18:00:00.000Z';

it('prefers the later updatedAt', () => {
  expect(isNewerVersion({ updatedAt: '2027-07-10T18:00:00.001Z', nodeId: 'a' }, { updatedAt, nodeId: 'b' })).toBe(true);
});

it('breaks a tie by nodeId', () => {
  expect(isNewerVersion({ updatedAt, nodeId: 'a' }, { updatedAt, nodeId: 'b' })).toBe(false);
});

it('dates an edit after the replaced version when the clock is behind', () => {
  expect(getNextUpdatedAt(0, { updatedAt })).toBe('2027-07-10T18:00:00.001Z');
});
