import { test } from '../browser/fixtures';
import { captureState } from './captureState';

test('account', async ({ openAppAs }) => {
  const app = await openAppAs('admin');
  await app.press('Account');
  await captureState(app, 'account');
});
