import { expect, fillGuestCart, SUBMIT_LABEL, test } from '../browser/guestFixtures';
import { editFestival, WITH_GUEST_ORDERING } from '../support/testGuest';

test('the guest page shows "Ordering closed" once the admin disables the QR module', async ({
  openAppAs,
  openGuestPage,
  festival,
}) => {
  const admin = await openAppAs('admin');
  await admin.openTab('Admin');
  await admin.press(/^Modules/);
  await admin.getByRole('switch', 'Guest ordering').click();
  await expect.poll(() => festival.listRows('festivals')).toMatchObject([{ modules: { qr: false } }]);

  const guest = await openGuestPage();

  await expect(guest.getText('Ordering closed')).toBeVisible();
  await expect(guest.getText('Beer')).toBeHidden();
});

test('a cart that was filled before the module was disabled is refused', async ({ openGuestPage, festival }) => {
  const guest = await openGuestPage();
  await fillGuestCart(guest, ['Beer']);
  await editFestival(festival, { modules: { ...WITH_GUEST_ORDERING.modules, qr: false } });

  await guest.press(SUBMIT_LABEL);

  await expect(guest.getText('Ordering closed')).toBeVisible();
  expect(await festival.listRows('orders')).toEqual([]);
});
