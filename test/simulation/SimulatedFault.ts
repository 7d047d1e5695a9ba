import { ConnectionError, isApiError } from '@/services/api/errors';

export class SimulatedFault extends Error {}

/** Rethrows `error` unless an injected fault explains it. `unknownCursor` follows a second switch within one sync. */
export function ignoreFault(error) {
  const isFault = error instanceof SimulatedFault || error.cause instanceof SimulatedFault;
  if (!isFault && !(error instanceof ConnectionError) && !isApiError(error, 'notReplicated', 'unknownCursor'))
    throw error;
}
