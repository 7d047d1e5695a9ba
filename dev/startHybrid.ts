import { printNodeAddress } from '@wimpel/server/process/printNodeAddress';
import { runProgram } from '@wimpel/server/process/runProgram';
import { runExpo } from './runExpo';
import { DEV_DATABASE_URL, getDatabaseName, replaceDatabaseName } from './server/databases';
import { startDevOnSiteNode } from './server/startDevOnSiteNode';
import { DEV_SERVER_PORT, startDevServer } from './server/startDevServer';

const ON_SITE_PORT = Number(process.env.ON_SITE_PORT ?? DEV_SERVER_PORT + 1);

/** Both nodes get databases of their own, so the club of `npm run dev` stays unpaired. */
function getDatabaseUrl(suffix: string): string {
  return replaceDatabaseName(DEV_DATABASE_URL, `${getDatabaseName(DEV_DATABASE_URL)}_${suffix}`);
}

runProgram(async () => {
  const cloud = await startDevServer(getDatabaseUrl('cloud'));
  const onSite = await startDevOnSiteNode(cloud.context, getDatabaseUrl('on_site'), ON_SITE_PORT);
  await printNodeAddress(onSite.context.getPublicUrl());
  process.exitCode = await runExpo(DEV_SERVER_PORT);
  await onSite.close();
  await cloud.close();
});
