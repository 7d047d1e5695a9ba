import { sendResetCodeJob } from '@wimpel/server/accounts/passwordReset';
import { createServer } from '@wimpel/server/createServer';
import { delay } from 'es-toolkit';
import { expect, onTestFinished, vi } from 'vitest';
import { createDevDependencies } from '@/dev/server/createDevDependencies';
import { it } from './crashTest';

const OUTAGE_DURATION_MS = 3000;

it('runs further jobs after PostgreSQL crashed during one', async ({ cluster, festival }) => {
  const { context, close } = await createServer({ ...createDevDependencies(cluster.databaseUrl), logLevel: 'fatal' });
  onTestFinished(close);
  const { admin, waiter } = festival.accounts;
  const sendMail = vi.spyOn(context.mailer, 'send').mockImplementationOnce(() => cluster.crash());
  await sendResetCodeJob.enqueue(context.db, { email: admin.email, language: 'en' });
  await expect.poll(() => sendMail).toHaveResolved();
  await delay(OUTAGE_DURATION_MS);
  await cluster.start();

  await sendResetCodeJob.enqueue(context.db, { email: waiter.email, language: 'en' });

  await expect.poll(() => context.mailer.messages).toMatchObject([{ to: waiter.email }]);
});
