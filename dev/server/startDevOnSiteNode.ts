import { findCredential } from '@wimpel/server/accounts/accountQueries';
import type { ServerContext } from '@wimpel/server/context';
import { createServer, type Server } from '@wimpel/server/createServer';
import { createPairingCode } from '@wimpel/server/nodes/pairing/pairingCodes';
import { pairWithCloud } from '@wimpel/server/nodes/pairing/pairWithCloud';
import demoAccounts from '../demo-accounts.json';
import { createDevDependencies } from './createDevDependencies';
import { createDatabaseIfMissing } from './databases';

/** Starts an on-site node without SMTP and pairs it with the demo club of `cloud`. */
export async function startDevOnSiteNode(cloud: ServerContext, databaseUrl: string, port: number): Promise<Server> {
  const demoUser = await findCredential(cloud.db, demoAccounts[0]?.email ?? '');
  if (!demoUser) throw new Error('the cloud node has no demo club');

  await createDatabaseIfMissing(databaseUrl);
  const server = await createServer({
    ...createDevDependencies(databaseUrl),
    nodeKind: 'onSite',
    mailer: null,
    createFiscalSigner: cloud.createFiscalSigner,
    // Phones are given the cloud's address in the Wi-Fi. This node reaches it over loopback.
    fetchCloud: (url, init) => fetch(Object.assign(new URL(url), { hostname: '127.0.0.1' }).href, init),
  });
  const { code } = await createPairingCode(cloud, demoUser.clubId);
  await pairWithCloud(server.context, cloud.getPublicUrl(), code);
  await server.app.listen({ host: '0.0.0.0', port });
  return server;
}
