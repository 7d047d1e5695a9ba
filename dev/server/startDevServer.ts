import { createServer, type Server } from '@wimpel/server/createServer';
import demoAccounts from '../demo-accounts.json';
import { seedDemoClub } from '../demo/seedDemoClub';
import { FakeMailer } from '../fakes/FakeMailer';
import { createDevDependencies } from './createDevDependencies';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databases';
import { prepareGuestPage } from './prepareGuestPage';

export const DEV_SERVER_PORT = Number(process.env.PORT ?? 3000);

export async function startDevServer(databaseUrl = DEV_DATABASE_URL): Promise<Server> {
  await createDatabaseIfMissing(databaseUrl);
  const server = await createServer({
    ...createDevDependencies(databaseUrl),
    mailer: new FakeMailer(({ to, subject, text }) => console.log(`\nE-mail to ${to}: ${subject}\n${text}\n`)),
  });
  await seedDemoClub(server.context);
  // All interfaces, so that a phone in the same Wi-Fi reaches it.
  await server.app.listen({ host: '0.0.0.0', port: DEV_SERVER_PORT });

  console.log(`\nServer: http://localhost:${DEV_SERVER_PORT}\nLogins:`);
  for (const { role, email, password } of demoAccounts)
    console.log(`  ${role.padEnd(8)} ${email.padEnd(26)} ${password}`);
  await prepareGuestPage(server.context);
  return server;
}
