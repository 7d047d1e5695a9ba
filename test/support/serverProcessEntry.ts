import { createServer } from '@wimpel/server/createServer';
import { runProgram, stopOnSignal } from '@wimpel/server/process/runProgram';
import { createDevDependencies } from '@/dev/server/createDevDependencies';

runProgram(async () => {
  const { port, databaseUrl, ...overrides } = JSON.parse(process.argv[2]);
  const server = await createServer({ ...createDevDependencies(databaseUrl), logLevel: 'error', ...overrides });
  stopOnSignal(server.close);
  process.on('disconnect', () => process.exit());
  process.on('message', () =>
    process.send({ rssMb: process.memoryUsage.rss() / 1e6, peakRssMb: (process.resourceUsage().maxRSS * 1024) / 1e6 }),
  );
  process.send(await server.app.listen({ host: '127.0.0.1', port }));
});
