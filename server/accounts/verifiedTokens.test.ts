import { HOUR_MS } from '@wimpel/domain/common/time';
import { expect } from 'vitest';
import { it } from '@/test/support/serverTest';
import { verifyToken } from './tokens';

it('refuses a verified token once it has expired', async ({ server: { context }, festival }) => {
  const { accessToken } = await festival.getTokens('waiter');
  await verifyToken(context, accessToken, 'access');

  const clock = { now: () => context.clock.now() + HOUR_MS };

  await expect(verifyToken({ ...context, clock }, accessToken, 'access')).rejects.toThrow('expired');
});

it('refuses a verified token for another use', async ({ server: { context }, festival }) => {
  const { accessToken } = await festival.getTokens('waiter');
  await verifyToken(context, accessToken, 'access');

  await expect(verifyToken(context, accessToken, 'refresh')).rejects.toThrow('invalid');
});

it('refuses a verified token at once after a revocation', async ({ festival }) => {
  const [admin, waiter] = [await festival.createHttpClient('admin'), await festival.createHttpClient('waiter')];
  expect((await waiter.get('/me')).status).toBe(200);

  await admin.post(`/festivals/${festival.festivalId}/members/${festival.userIds.waiter}/sign-out`);

  expect((await waiter.get('/me')).status).toBe(401);
});
