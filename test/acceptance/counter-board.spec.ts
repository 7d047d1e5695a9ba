import { expect, test } from '../browser/fixtures';

let counter;
test.beforeEach(async ({ openAppAs, festival }) => {
  await festival.bookOrder(1, [[3, 'Sausage']]);
  await festival.bookOrder(2, [[2, 'Fries']]);
  counter = await openAppAs('counter');
});

test('part of a line is delivered', async () => {
  await counter.press('Deliver one: Sausage');

  await expect(counter.getByRole('checkbox', '2× Sausage')).toContainText('1 already delivered');
});

test('undo brings back a closed card', async () => {
  await counter.getByRole('checkbox', '3× Sausage').click();
  await expect(counter.getBoardCard(1)).toBeHidden();

  await counter.press('Undo last tick');

  await expect(counter.getByRole('checkbox', '3× Sausage')).not.toBeChecked();
});

test('a double tap closes only one card', async () => {
  await counter.getBoardCard(1).getByRole('button', { name: 'All delivered' }).dblclick();

  await expect(counter.getText('1 table waiting')).toBeVisible();
});
