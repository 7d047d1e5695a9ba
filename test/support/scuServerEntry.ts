import { createServer } from '@wimpel/server/createServer';
import { ScuSigner } from '@wimpel/server/fiscal/scu/ScuSigner';
import { runProgram } from '@wimpel/server/process/runProgram';
import { createDevDependencies } from '@/dev/server/createDevDependencies';

/** A server process with the real fiscal adapter, on the database that its argument names. */
runProgram(async () => {
  const dependencies = createDevDependencies(process.argv[2]);
  const createFiscalSigner = (url) => new ScuSigner(url, dependencies.resolveAllowedAddress);
  const server = await createServer({ ...dependencies, logLevel: 'error', createFiscalSigner });
  process.on('disconnect', () => process.exit());
  await server.app.listen({ host: '127.0.0.1', port: 0 });
});
