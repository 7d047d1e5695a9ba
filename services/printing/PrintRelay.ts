import type { CreateId } from '@wimpel/domain/common/schemas';
import type { AttemptReport, PrintJob } from '@wimpel/domain/printing/printProtocol';
import type { SlipPrinter } from '@wimpel/domain/printing/SlipPrinter';
import { Mutex } from 'async-mutex';
import { ApiError, ConnectionError, isApiError } from '@/services/api/errors';
import type { FestivalApi } from '@/services/api/FestivalApi';
import { claimPrintJob, reportPrintAttempt } from '@/services/api/printingApi';

const POLL_INTERVAL_MS = 1000;

/** Prints the cloud's slips from inside the festival's Wi-Fi. The node leases one job per printer at a time. */
export class PrintRelay {
  private readonly mutex = new Mutex();
  /** Kept until the node has answered, so that a lost response prints nothing twice. */
  private readonly unsentReports = new Set<AttemptReport>();
  /** Kept until it has brought a job, so that a claim whose response was lost returns the same job. */
  private leaseId: string;
  private timer: ReturnType<typeof setInterval> | null = null;

  constructor(
    private readonly api: FestivalApi,
    private readonly adapters: { slipPrinter: SlipPrinter; createId: CreateId },
  ) {
    this.leaseId = adapters.createId();
  }

  start(): void {
    this.timer = setInterval(() => {
      if (!this.mutex.isLocked()) void this.exchangeJobs();
    }, POLL_INTERVAL_MS);
    void this.exchangeJobs();
  }

  /** Attempts in progress still finish and are reported. */
  stop(): void {
    if (this.timer) clearInterval(this.timer);
    this.timer = null;
  }

  private async exchangeJobs(): Promise<void> {
    try {
      await this.mutex.runExclusive(async () => {
        await this.sendReports();
        await this.claimJobs();
      });
    } catch (error) {
      // The next poll retries. If none succeeds, the node tells the waiters that nobody claimed their slips.
      if (!(error instanceof ConnectionError || error instanceof ApiError)) console.warn('print relay failed', error);
    }
  }

  private async sendReports(): Promise<void> {
    for (const report of this.unsentReports) {
      await reportPrintAttempt(this.api, report).catch((error: unknown) => {
        if (!isApiError(error, 'notFound')) throw error;
      });
      this.unsentReports.delete(report);
    }
  }

  private async claimJobs(): Promise<void> {
    while (this.timer) {
      const { job } = await claimPrintJob(this.api, this.leaseId);
      if (!job) return;
      this.leaseId = this.adapters.createId();
      // Not awaited, so that a dead printer delays no other.
      this.printJob(job).catch((error: unknown) => console.warn('print attempt failed', error));
    }
  }

  private async printJob(job: PrintJob): Promise<void> {
    const result = await this.adapters.slipPrinter.print(job);
    this.unsentReports.add({ slipId: job.slipId, leaseId: job.leaseId, result });
    await this.exchangeJobs();
  }
}
