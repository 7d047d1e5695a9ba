import { expect, TABLET, test } from '../browser/fixtures';

test('Needed sums the open orders and follows a tick', async ({ openAppAs, festival }) => {
  const counter = await openAppAs('counter', { viewport: TABLET });
  await festival.bookOrder(1, [[3, 'Sausage']]);
  await festival.bookOrder(2, [[2, 'Sausage']]);
  await expect(counter.getByRole('listitem', 'Sausage: 5')).toContainText('5');

  await counter.getBoardCard(1).getByRole('button', { name: 'All delivered' }).click();

  await expect(counter.getByRole('listitem', 'Sausage: 2')).toContainText('2');
});
