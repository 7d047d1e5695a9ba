import { HOUR_MS, toTimestamp } from '@wimpel/domain/common/time';
import { sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';
import { createHttpClient } from '@/test/support/httpClient';
import { it } from '@/test/support/teamTest';
import { hashCode } from '../accounts/hashCode';
import { getSetting } from '../settings/settingQueries';
import { mergeVersionedSettings } from '../settings/writeSettings';

async function deleteAccountOf(festival, role, password = festival.accounts[role].password) {
  return (await festival.createHttpClient(role)).post('/me/deletion', { password });
}

async function listTablesContaining(db, texts) {
  const { rows: tables } = await sql`select schemaname || '.' || relname as name from pg_stat_user_tables`.execute(db);
  const names = [];
  for (const { name } of tables) {
    const content = JSON.stringify(await db.selectFrom(name).selectAll().execute());
    if (texts.some((text) => content.includes(text))) names.push(name);
  }
  return names;
}

async function submitForm(server, path, fields) {
  const init = { method: 'POST', headers: { 'accept-language': 'en' }, body: new URLSearchParams(fields) };
  return (await fetch(server.url + path, init)).text();
}

it('leaves no name, e-mail address or hash in any table', async ({ server, festival }) => {
  const { email } = festival.accounts.waiter;
  await (await festival.createHttpClient('waiter')).put('/me/name', { displayName: 'Kreszentia' });
  const device = await festival.startDevice('waiter');
  await device.takeOrder(7, [[1, 'Beer']]);
  await device.payTable(7);
  await device.sync();
  const sendMail = vi.spyOn(server.mailer, 'send').mockRejectedValue(new Error('SMTP is unavailable'));
  onTestFinished(() => sendMail.mockRestore());
  await createHttpClient(server).post('/auth/forgot', { email });
  await vi.waitUntil(
    async () => (await listTablesContaining(server.context.db, ['SMTP is unavailable'])).length,
    10_000,
  );
  const { passwordHash } = (await festival.listRows('credentials')).find((row) => row.email === email);

  await deleteAccountOf(festival, 'waiter');

  const personalData = ['Kreszentia', email, passwordHash, hashCode(server.secret, email)];
  expect(await listTablesContaining(server.context.db, personalData)).toEqual([]);
});

it('keeps the user’s receipts', async ({ festival }) => {
  const register = festival.createRegister('waiter');
  register.payOrder(Date.now(), register.takeOrder(Date.now(), 7, [[2, 'Beer']]));
  await festival.bookRegisters(register);
  const [receipt] = await festival.listRows('receipts');

  await deleteAccountOf(festival, 'waiter');

  expect(await festival.listRows('receipts')).toEqual([receipt]);
});

it('is not undone by a later edit on the other node', async ({ festival }) => {
  const user = await festival.runWrite((write) => getSetting(write, 'user', festival.userIds.waiter));
  await deleteAccountOf(festival, 'waiter');

  await festival.runWrite((write) =>
    mergeVersionedSettings(write, [{ ...user, updatedAt: toTimestamp(Date.now() + HOUR_MS) }]),
  );

  expect((await festival.listRows('users')).map((row) => row.displayName)).not.toContain('Lena');
});

it.for(['wrong', null])('refuses the password %s', async (password, { festival }) => {
  expect((await deleteAccountOf(festival, 'waiter', password)).body.code).toBe('wrongPassword');
});

it('needs no password from a volunteer who has none', async ({ team }) => {
  const { http } = await team.addVolunteer();

  await http.post('/me/deletion', { password: null });

  expect(await http.get('/me')).toMatchObject({ status: 401 });
});

it('closes the festivals when the last admin leaves', async ({ festival }) => {
  await deleteAccountOf(festival, 'admin');

  expect(await festival.listRows('festivals')).toMatchObject([{ status: 'closed' }]);
});

it('keeps the festivals open while another admin remains', async ({ festival, team }) => {
  await team.promoteMember(festival.userIds.cashier);

  expect(await deleteAccountOf(festival, 'admin')).toMatchObject({ status: 204 });

  expect(await festival.listRows('festivals')).toMatchObject([{ status: 'active' }]);
});

it('shows the form again for a wrong password on the web page', async ({ server, festival, team }) => {
  const page = await submitForm(server, '/delete-account', { ...festival.accounts.waiter, password: 'wrong' });

  expect(page).toContain('E-mail or password is wrong');
  expect(await team.findMembers('Lena')).toHaveLength(1);
});

it('deletes a volunteer’s account with a rejoin code on the web page', async ({ server, team }) => {
  const { userId } = await team.addVolunteer();

  await submitForm(server, '/delete-account/code', { code: await team.issueRejoinCode(userId) });

  expect(await team.findMembers('Resi')).toEqual([]);
});

it('refuses a join code on the web page', async ({ server, team }) => {
  const page = await submitForm(server, '/delete-account/code', { code: await team.issueJoinCode() });

  expect(page).toContain('This code is wrong or no longer valid');
});
