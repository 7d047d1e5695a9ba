import { HOUR_MS } from '@wimpel/domain/common/time';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { it } from '@/test/support/serverTest';
import { createTestFestival } from '@/test/support/testFestival';
import { TEST_MENU } from '@/test/support/testMenu';

it('sends no e-mail address or password hash to a device', async ({ festival }) => {
  const http = await festival.createHttpClient('admin');

  const { body } = await http.get(`/sync/pull?festivalId=${festival.festivalId}`);

  expect(body.settings).toContainEqual(expect.objectContaining({ type: 'user' }));
  expect(JSON.stringify(body)).not.toMatch(/argon2|@/);
});

it('pages through a menu of 2,000 articles', async ({ server }) => {
  const articles = range(2000).map((index) => ({ name: `Article ${index}`, priceCents: 100, icon: 'cup' }));
  const festival = await createTestFestival(server, { menu: [{ ...TEST_MENU[0], articles }] });

  const device = await festival.startDevice('waiter');

  expect(device.view.menu.items).toHaveLength(2000);
});

it('omits an undelivered order two hours after its payment, but never an unpaid one', async ({ festival }) => {
  const register = festival.createRegister('waiter');
  const timeMs = Date.now() - 3 * HOUR_MS;
  register.payOrder(timeMs, register.takeOrder(timeMs, 1, [[1, 'Beer']]));
  register.takeOrder(timeMs, 2, [[1, 'Beer']]);
  await festival.bookRegisters(register);

  const http = await festival.createHttpClient('counter');
  const { body } = await http.get(`/sync/pull?festivalId=${festival.festivalId}`);

  expect(body.orders).toMatchObject([{ records: [{ tableNo: 2 }] }]);
});
