import { SECOND_MS } from '@wimpel/domain/common/time';
import { delay, noop } from 'es-toolkit';
import { run, type RunnerOptions } from 'graphile-worker';
import type { Pool } from 'pg';
import type { ServerContext } from '../context';
import { createWorkerLogger } from './createWorkerLogger';
import type { Job } from './defineJob';

const WORKER_CONCURRENCY = 8;
const RESTART_DELAY_MS = 2 * SECOND_MS;

function createRunnerOptions(context: ServerContext, pool: Pool, jobs: Job[]): RunnerOptions {
  return {
    pgPool: pool,
    logger: createWorkerLogger(context.log),
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)])),
    // Without batching, a failure to store a job's result is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

/** Runs jobs in the background. Resolves to the function that stops the worker once the running jobs have finished. */
export async function startWorker(context: ServerContext, pool: Pool, jobs: Job[]): Promise<() => Promise<void>> {
  const controller = new AbortController();
  const { signal } = controller;
  const stopRequested = new Promise((resolve) => signal.addEventListener('abort', resolve));
  let runner = await run(createRunnerOptions(context, pool, jobs));

  // The runner stops for good if PostgreSQL is unavailable when a job finishes.
  async function superviseRunner(): Promise<void> {
    while (!signal.aborted) {
      try {
        await Promise.race([runner.promise.catch(noop), stopRequested]);
        await delay(RESTART_DELAY_MS, { signal });
        runner = await run(createRunnerOptions(context, pool, jobs));
      } catch (error) {
        if (!signal.aborted) context.log.warn({ reason: String(error) }, 'restarting the job worker failed');
      }
    }
    // It rejects if the runner has already stopped.
    await runner.stop().catch(noop);
  }

  const finished = superviseRunner();
  return () => {
    controller.abort();
    return finished;
  };
}
