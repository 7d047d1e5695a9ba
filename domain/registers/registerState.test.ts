import { expect, it } from 'vitest';
import appConfig from '@/app.json';
import { BEER, OrderScenario } from '@/test/support/OrderScenario';

it('stores the version of app.json with a shift', () => {
  const scenario = new OrderScenario([BEER]);
  scenario.payAll();

  expect(scenario.register.openShift.softwareVersion).toBe(appConfig.expo.version);
});

it('refuses a second open shift', () => {
  const scenario = new OrderScenario([BEER]);
  scenario.openShift(5000);

  expect(() => scenario.openShift(5000)).toThrow(expect.objectContaining({ code: 'shiftAlreadyOpen' }));
});
