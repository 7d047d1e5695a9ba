import { Logger, run, type Runner } from 'graphile-worker';
import type { Pool } from 'pg';
import type { ServerContext } from '../context';
import type { Job } from './defineJob';

const WORKER_CONCURRENCY = 8;

export function startWorker(context: ServerContext, pool: Pool, jobs: Job[]): Promise<Runner> {
  const logger = new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') context.log.warn(message);
    else context.log.debug(message);
  });
  return run({
    pgPool: pool,
    logger,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)])),
  });
}
