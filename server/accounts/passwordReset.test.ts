import { MINUTE_MS } from '@wimpel/domain/common/time';
import { expect, vi } from 'vitest';
import { createHttpClient } from '@/test/support/httpClient';
import { it } from '@/test/support/serverTest';

const NEW_PASSWORD = 'new-password';

/** Requests a code and returns the function that submits it. */
async function requestReset(server, { email }) {
  const http = createHttpClient(server);
  await http.post('/auth/forgot', { email });
  const message = await vi.waitUntil(() => server.mailer.messages.find(({ to }) => to === email), 10_000);
  const [sentCode] = /\d{8}/.exec(message.text);
  return (formatCode = (code) => code) =>
    http.post('/auth/reset', { email, code: formatCode(sentCode), password: NEW_PASSWORD });
}

it('sets the new password', async ({ server, festival }) => {
  const submitCode = await requestReset(server, festival.accounts.admin);

  await submitCode();

  const response = await createHttpClient(server).post('/auth/login', {
    ...festival.accounts.admin,
    password: NEW_PASSWORD,
  });
  expect(response.status).toBe(200);
});

it('accepts a code typed with spaces', async ({ server, festival }) => {
  const submitCode = await requestReset(server, festival.accounts.admin);

  expect(await submitCode((code) => ` ${code.slice(0, 4)} ${code.slice(4)}`)).toMatchObject({ status: 204 });
});

it('accepts a code only once', async ({ server, festival }) => {
  const submitCode = await requestReset(server, festival.accounts.admin);

  const responses = await Promise.all([submitCode(), submitCode()]);

  expect(responses.map((response) => response.status).sort()).toEqual([204, 400]);
});

it('refuses a code after 30 minutes', async ({ server, festival }) => {
  const submitCode = await requestReset(server, festival.accounts.admin);

  server.clock.advance(30 * MINUTE_MS);

  expect((await submitCode()).body.code).toBe('invalidResetCode');
});

it('refuses the right code after five wrong ones', async ({ server, festival }) => {
  const submitCode = await requestReset(server, festival.accounts.admin);

  for (let attempt = 0; attempt < 5; attempt += 1) await submitCode(() => 'xxxxxxxx');

  expect((await submitCode()).body.code).toBe('invalidResetCode');
});

it('revokes the tokens of earlier sign-ins', async ({ server, festival }) => {
  const { accessToken, refreshToken } = await festival.getTokens('admin');
  const submitCode = await requestReset(server, festival.accounts.admin);

  await submitCode();

  expect(await createHttpClient(server, accessToken).get('/me')).toMatchObject({ status: 401 });
  expect(await createHttpClient(server).post('/auth/refresh', { refreshToken })).toMatchObject({ status: 401 });
});

it('answers alike for known and unknown addresses', async ({ server, festival }) => {
  const requestCode = (email) => createHttpClient(server).post('/auth/forgot', { email });

  expect(await requestCode('nobody@club.example')).toEqual(await requestCode(festival.accounts.admin.email));
});
