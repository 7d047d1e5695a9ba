import { runProgram } from '@wimpel/server/process/runProgram';
import { runExpo } from './runExpo';
import { DEV_SERVER_PORT, startDevServer } from './server/startDevServer';

runProgram(async () => {
  const server = await startDevServer();
  process.exitCode = await runExpo(DEV_SERVER_PORT);
  await server.close();
});
