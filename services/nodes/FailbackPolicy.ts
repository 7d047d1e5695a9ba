const MIN_REQUIRED_CHECKS = 10;
const MAX_REQUIRED_CHECKS = 160;

/** After this many passed checks in a row, earlier failovers no longer count. */
const STABLE_CHECK_COUNT = 300;

/** Decides when a device returns to the on-site node. Each further failover doubles the wait, which prevents flapping. */
export class FailbackPolicy {
  private passedCheckCount = 0;
  private failoverCount = 0;

  get allowsFailback(): boolean {
    const requiredCheckCount = MIN_REQUIRED_CHECKS * 2 ** Math.max(0, this.failoverCount - 1);
    return this.passedCheckCount >= Math.min(requiredCheckCount, MAX_REQUIRED_CHECKS);
  }

  recordCheck(isHealthy: boolean): void {
    this.passedCheckCount = isHealthy ? this.passedCheckCount + 1 : 0;
    if (this.passedCheckCount >= STABLE_CHECK_COUNT) this.failoverCount = 0;
  }

  recordFailover(): void {
    this.passedCheckCount = 0;
    this.failoverCount += 1;
  }
}
