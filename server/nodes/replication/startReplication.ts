import { SECOND_MS } from '@wimpel/domain/common/time';
import { delay, noop } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { exchangeChanges } from './exchangeChanges';

const EXCHANGE_INTERVAL_MS = SECOND_MS;
const RETRY_INTERVAL_MS = 3 * SECOND_MS;

async function replicateUntilAborted(context: ServerContext, signal: AbortSignal): Promise<void> {
  // An outage can last a whole festival, so only a change of state is logged.
  let lastFailure: string | null = null;
  while (!signal.aborted) {
    let delayMs = RETRY_INTERVAL_MS;
    try {
      delayMs = (await exchangeChanges(context, signal)) ? 0 : EXCHANGE_INTERVAL_MS;
      if (lastFailure !== null) context.log.info('replication resumed');
      lastFailure = null;
    } catch (error) {
      const reason = String(error);
      if (reason !== lastFailure && !signal.aborted) context.log.warn({ reason }, 'replication failed');
      lastFailure = reason;
    }
    await delay(delayMs, { signal }).catch(noop);
  }
}

/** Replicates whenever this on-site node is paired and reaches the cloud. Returns the function that stops it. */
export function startReplication(context: ServerContext): () => Promise<void> {
  const controller = new AbortController();
  const finished = replicateUntilAborted(context, controller.signal);
  return () => {
    controller.abort();
    return finished;
  };
}
