import { expect, test } from '../browser/fixtures';

test('table 12, three beers and two sausages, one without mustard, paid with €50, takes 12 taps', async ({
  openAppAs,
  festival,
}) => {
  const waiter = await openAppAs('waiter');
  const inputEvents = [];
  await waiter.page.exposeFunction('recordInput', (type) => inputEvents.push(type));
  await waiter.page.evaluate(() => {
    for (const type of ['pointerdown', 'keydown', 'input', 'scroll'])
      addEventListener(type, () => window.recordInput(type), true);
  });

  await waiter.openTable(12);
  await waiter.addArticles([
    [3, 'Beer'],
    [2, 'Sausage'],
  ]);
  await waiter.getByRole('checkbox', 'No mustard').click();
  await waiter.press('Send & pay');
  await waiter.choose('€50');
  await waiter.press('Take €19.00');

  await expect
    .poll(() => festival.listRows('receipts'))
    .toMatchObject([{ tableNo: 12, totalCents: 1900, cashGivenCents: 5000 }]);
  expect(await festival.listRows('orderLines')).toContainEqual(
    expect.objectContaining({ name: 'Sausage', qty: 1, note: 'No mustard' }),
  );
  expect(inputEvents).toEqual(Array(12).fill('pointerdown'));
});
