import { expect, TABLET, test } from '../browser/fixtures';

test('two variants from one cluster tile reach the counter board', async ({ openAppAs }) => {
  const waiter = await openAppAs('waiter');
  const counter = await openAppAs('counter', { viewport: TABLET });

  await waiter.openTable(7);
  await waiter.getTile('Wine').click();
  await waiter.press('One more: Riesling');
  await waiter.press('One more: Spritzer');
  await waiter.press('Done · 2 in cart');
  await expect(waiter.getTile('Wine').getByText('2', { exact: true })).toBeVisible();
  await waiter.press('Send');

  await expect(counter.getBoardCard(7).getByRole('checkbox')).toHaveText([/Riesling/, /Spritzer/]);
  await expect(counter.getBoardCard(7)).toContainText('Lena');
});
