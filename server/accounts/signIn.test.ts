import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { createHttpClient } from '@/test/support/httpClient';
import { it } from '@/test/support/serverTest';

it('stores passwords as argon2id hashes', async ({ festival }) => {
  const [credential] = await festival.listRows('credentials');

  expect(credential.passwordHash).toMatch(/^\$argon2id\$/);
});

it('limits attempts per e-mail address, not per IP address', async ({ server, festival }) => {
  const signIn = (account) => createHttpClient(server).post('/auth/login', account);

  await Promise.all(range(20).map(() => signIn({ ...festival.accounts.admin, password: 'wrong' })));

  expect(await signIn(festival.accounts.admin)).toMatchObject({ status: 429 });
  expect(await signIn(festival.accounts.waiter)).toMatchObject({ status: 200 });
});
