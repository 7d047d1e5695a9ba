import { delay } from 'es-toolkit';

/** Polls `condition`, for code that runs outside a test runner. */
export async function waitUntil(condition, { timeoutMs = 60_000, intervalMs = 50 } = {}) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) throw new Error(`condition was not met within timeoutMs (${timeoutMs})`);
    await delay(intervalMs);
  }
}
