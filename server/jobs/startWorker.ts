import { run, type Runner } from 'graphile-worker';
import type { Pool } from 'pg';
import type { ServerContext } from '../context';
import { createWorkerLogger } from './createWorkerLogger';
import type { Job } from './defineJob';

const WORKER_CONCURRENCY = 8;

export function startWorker(context: ServerContext, pool: Pool, jobs: Job[]): Promise<Runner> {
  return run({
    pgPool: pool,
    logger: createWorkerLogger(context.log),
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)])),
  });
}
