import { createServer, type Server } from '@wimpel/server/createServer';
import demoAccounts from '../demo-accounts.json';
import { findDemoClub, seedDemoClub } from '../demo/seedDemoClub';
import { seedPastFestivals } from '../demo/seedPastFestivals';
import { startDemoPrinters } from '../demo/startDemoPrinters';
import { FakeMailer } from '../fakes/FakeMailer';
import { createDevDependencies } from './createDevDependencies';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databases';
import { registerFakeSignerRoute } from './registerFakeSignerRoute';
import { prepareGuestPage } from './prepareGuestPage';

export const DEV_SERVER_PORT = Number(process.env.PORT ?? 3000);

export async function startDevServer(databaseUrl = DEV_DATABASE_URL): Promise<Server> {
  await createDatabaseIfMissing(databaseUrl);
  const dependencies = createDevDependencies(databaseUrl);
  const server = await createServer({
    ...dependencies,
    mailer: new FakeMailer(({ to, subject, text }) => console.log(`\nE-mail to ${to}: ${subject}\n${text}\n`)),
  });
  registerFakeSignerRoute(server.app, dependencies.fiscalSigner);
  await seedDemoClub(server.context);
  const printers = await startDemoPrinters(server.context);
  // All interfaces, so that a phone in the same Wi-Fi reaches it.
  await server.app.listen({ host: '0.0.0.0', port: DEV_SERVER_PORT });

  console.log(`\nServer: http://localhost:${DEV_SERVER_PORT}\nLogins:`);
  for (const { role, email, password } of demoAccounts)
    console.log(`  ${role.padEnd(8)} ${email.padEnd(26)} ${password}`);
  console.log(`Fiscal module: curl -X PUT http://localhost:${DEV_SERVER_PORT}/dev/fiscal/down (or slow, or up)`);
  await prepareGuestPage(server.context);

  const demoClub = await findDemoClub(server.context);
  // Not awaited: the app is usable without past festivals, and the next start resumes an interrupted run.
  if (demoClub)
    seedPastFestivals(server.context, demoClub).catch((error) =>
      console.warn(`Seeding past festivals stopped: ${error}`),
    );

  async function close(): Promise<void> {
    await server.close();
    for (const printer of printers) await printer.stop();
  }
  return { ...server, close };
}
