import { noop } from 'es-toolkit';
import { connectDatabase } from '../database/connectDatabase';
import { migrateDatabase } from '../database/migrateDatabase';
import { loadNodeIdentity } from '../nodes/loadNodeIdentity';
import type { PairingContext } from '../nodes/pairing/pairWithCloud';
import { loadEnvironment } from './loadEnvironment';
import type { Environment } from './readEnvironment';
import { runProgram } from './runProgram';
import { StartupError } from './StartupError';

type Command = (context: PairingContext, argument: string, environment: Environment) => Promise<string>;

/** Runs an operator's command on the node's database and prints its result. The server may be running or not. */
export function runCommand(usage: string, command: Command): void {
  runProgram(async () => {
    const argument = process.argv.slice(2).join(' ');
    if (!argument) throw new StartupError(`Usage: ${usage}`);

    const environment = loadEnvironment();
    const secret = environment.SERVER_SECRET;
    const log = { warn: console.warn, debug: noop };
    const { db, pool } = await connectDatabase(environment.DATABASE_URL, log);
    await migrateDatabase({ db, pool }, log);
    const context = { db, secret, node: await loadNodeIdentity(db, secret), clock: Date, fetchCloud: fetch };
    console.log(await command(context, argument, environment));
    await db.destroy();
  });
}
