import { runProgram, stopOnSignal } from '@wimpel/server/process/runProgram';
import { startDevServer } from './startDevServer';

runProgram(async () => {
  const server = await startDevServer();
  stopOnSignal(server.close);
});
