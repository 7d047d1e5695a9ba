import { expect, test } from '../browser/fixtures';

test('the filter survives a restart and hides food', async ({ openAppAs, festival }) => {
  await festival.bookOrder(7, [
    [1, 'Beer'],
    [1, 'Sausage'],
  ]);
  const counter = await openAppAs('counter');

  await counter.getByRole('checkbox', 'Drinks').click();
  await counter.restart();

  await expect(counter.getByRole('checkbox', 'Drinks')).toBeChecked();
  await expect(counter.getBoardCard(7).getByRole('checkbox')).toHaveText([/Beer/]);
});
