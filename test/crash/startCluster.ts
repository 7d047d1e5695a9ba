import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

async function runCommand(command, ...commandArguments) {
  const { stdout } = await promisify(execFile)(command, commandArguments, { cwd: tmpdir() });
  return stdout.trim();
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a PostgreSQL cluster of its own, in a temporary directory and on a free loopback port. */
export async function startCluster() {
  const programDirectory = await runCommand('pg_config', '--bindir');
  const dataDirectory = path.join(tmpdir(), `wimpel-cluster-${randomUUID()}`);
  const port = await findFreePort();
  // PostgreSQL refuses to run as root.
  const commandPrefix = process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];

  function runClusterProgram(name, ...options) {
    return runCommand(...commandPrefix, path.join(programDirectory, name), '--pgdata', dataDirectory, ...options);
  }

  const cluster = {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start() {
      const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
      return runClusterProgram(
        'pg_ctl',
        '--log',
        path.join(dataDirectory, 'server.log'),
        '--options',
        options,
        'start',
      );
    },
    /** Stops without a checkpoint, so the next start has to recover from the write-ahead log. */
    crash: () => runClusterProgram('pg_ctl', '--mode=immediate', 'stop'),
    destroy: () => cluster.crash().finally(() => rm(dataDirectory, { recursive: true })),
  };
  await runClusterProgram(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await cluster.start();
  return cluster;
}
