import { runProgram } from '@wimpel/server/process/runProgram';
import { noop } from 'es-toolkit';
import { seedDemoClub } from '@/dev/demo/seedDemoClub';
import { startDemoPrinters } from '@/dev/demo/startDemoPrinters';
import { startTestServer } from '../support/testServer';

runProgram(async () => {
  const server = await startTestServer({ clock: Date });
  process.on('disconnect', () => server.destroy().finally(() => process.exit()));
  await seedDemoClub(server.context);
  for (const printer of await startDemoPrinters(server.context)) printer.onSlip = noop;
  process.send(server.url);
});
