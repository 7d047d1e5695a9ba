import { SECOND_MS } from '@wimpel/domain/common/time';
import { delay, noop } from 'es-toolkit';
import type { ServerContext } from '../context';
import { listAvailableJobs } from './jobQueue';
import { takeOverStoredJobs } from './nodeResponsibility';
import { processJob } from './processJob';
import type { QueueKey } from './tables';

/** Finds the jobs whose lease or wait has ended. A new job starts at once, through `runQueue`. */
const POLL_INTERVAL_MS = SECOND_MS;

/**
 * Works through all printers' queues concurrently. It does not use graphile-worker, which keeps a killed
 * process's queue locked for hours and whose few workers a handful of dead printers would occupy.
 */
export class PrintDispatcher {
  private context: ServerContext | null = null;
  private polling: Promise<void> | null = null;
  private readonly controller = new AbortController();
  private readonly runsByQueueId = new Map<string, Promise<void>>();
  private readonly requestedQueueIds = new Set<string>();

  start(context: ServerContext): void {
    this.polling = this.pollQueues(context);
  }

  /** Resolves once the running attempts are reported. */
  async stop(): Promise<void> {
    this.controller.abort();
    await this.polling;
    await Promise.all(this.runsByQueueId.values());
  }

  /** Processes the queue now, or once more after the run in progress. */
  runQueue(queue: QueueKey): void {
    const { context } = this;
    if (!context || this.controller.signal.aborted) return;
    const queueId = `${queue.clubId}/${queue.printerId}`;
    this.requestedQueueIds.add(queueId);
    if (!this.runsByQueueId.has(queueId)) this.runsByQueueId.set(queueId, this.drainQueue(context, queue, queueId));
  }

  private async drainQueue(context: ServerContext, queue: QueueKey, queueId: string): Promise<void> {
    try {
      while (this.requestedQueueIds.delete(queueId) && !this.controller.signal.aborted) {
        const [job] = await listAvailableJobs(context, queue);
        if (job && (await processJob(context, job))) this.requestedQueueIds.add(queueId);
      }
    } catch (error) {
      context.log.warn({ reason: String(error), printerId: queue.printerId }, 'print queue failed');
    } finally {
      this.runsByQueueId.delete(queueId);
    }
  }

  private async pollQueues(context: ServerContext): Promise<void> {
    const { signal } = this.controller;
    while (!signal.aborted) {
      try {
        if (!this.context) await takeOverStoredJobs(context);
        this.context = context;
        for (const job of await listAvailableJobs(context)) this.runQueue(job);
      } catch (error) {
        context.log.warn({ reason: String(error) }, 'polling print queues failed');
      }
      await delay(POLL_INTERVAL_MS, { signal }).catch(noop);
    }
  }
}
