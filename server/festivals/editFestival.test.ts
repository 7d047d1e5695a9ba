import { expect } from 'vitest';
import { ScriptedRegister } from '@/dev/demo/ScriptedRegister';
import { putFestivalRoute } from '@/test/support/putFestivalRoute';
import { it } from '@/test/support/serverTest';

function editDetails(festival, changes) {
  const expectedDetails = festival.festival;
  return putFestivalRoute(festival, '/details', { details: { ...expectedDetails, ...changes }, expectedDetails });
}

async function switchDeposit(festival, isEnabled) {
  return (await putFestivalRoute(festival, '/modules', { module: 'deposit', isEnabled })).body;
}

it('keeps a status and a module that changed while the form was open', async ({ festival }) => {
  await putFestivalRoute(festival, '/status', { status: 'closed' });
  await switchDeposit(festival, false);

  const { body } = await editDetails(festival, { name: 'Herbstfest' });

  expect(body).toMatchObject({ name: 'Herbstfest', status: 'closed', modules: { deposit: false } });
});

it('refuses an edit of details that another admin changed', async ({ festival }) => {
  await editDetails(festival, { name: 'Herbstfest' });

  expect((await editDetails(festival, { businessDayCutoffHour: 3 })).body.code).toBe('editConflict');
});

it('accepts a repeated edit', async ({ festival }) => {
  const firstResponse = await editDetails(festival, { name: 'Herbstfest' });

  expect(await editDetails(festival, { name: 'Herbstfest' })).toEqual(firstResponse);
});

it('refuses a last day before the first', async ({ festival }) => {
  expect((await editDetails(festival, { endDate: '2020-01-01' })).body.field).toBe('details.endDate');
});

it('records the version that switched a module off', async ({ festival }) => {
  const { modulesDisabledAt, updatedAt } = await switchDeposit(festival, false);

  expect(modulesDisabledAt).toEqual({ deposit: updatedAt });
});

it('refuses the records of a disabled module', async ({ festival }) => {
  const register = new ScriptedRegister({ ...festival, festival: await switchDeposit(festival, false) }, 'waiter');
  register.takeOrder(Date.now(), 7, [[1, 'Stein']]);

  await (await festival.createHttpClient('waiter')).post('/sync/push', register.takePush());

  expect(await festival.listRows('operations')).toMatchObject([{ refusal: { code: 'moduleDisabled' } }]);
  expect(await festival.listRows('orders')).toEqual([]);
});

it('deletes nothing when a module is switched off', async ({ festival }) => {
  await festival.bookOrder(7, [[1, 'Stein']]);

  await switchDeposit(festival, false);
  await switchDeposit(festival, true);

  const device = await festival.startDevice('waiter');
  expect(device.view.menu).toEqual(festival.menu);
  expect(device.getDueCents(7)).toBe(600);
});
