import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { createAppleVerifier } from '../plans/createAppleVerifier';
import { createGoogleVerifier } from '../plans/createGoogleVerifier';
import type { PurchaseVerifier, PurchaseVerifiers } from '../plans/PurchaseVerifier';
import type { Environment } from './readEnvironment';
import { StartupError } from './StartupError';

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

function loadAppleVerifier(environment: Environment): PurchaseVerifier | undefined {
  const { APPLE_ROOT_CERTIFICATE_FILE: path, APPLE_APP_ID: appAppleId, APP_IDENTIFIER: bundleId } = environment;
  if (!path || !appAppleId) return undefined;
  try {
    return createAppleVerifier({
      rootCertificates: [readFileSync(path)],
      bundleId,
      appAppleId,
      enableOnlineChecks: true,
    });
  } catch (cause) {
    throw new StartupError(`APPLE_ROOT_CERTIFICATE_FILE (${path}) is not a readable certificate.`, { cause });
  }
}

function loadGoogleVerifier(environment: Environment): PurchaseVerifier | undefined {
  const { GOOGLE_SERVICE_ACCOUNT_FILE: path, APP_IDENTIFIER: packageName } = environment;
  if (!path) return undefined;
  try {
    const account = serviceAccountSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
    return createGoogleVerifier({
      packageName,
      clientEmail: account.client_email,
      privateKey: account.private_key,
      fetchImplementation: fetch,
    });
  } catch (cause) {
    throw new StartupError(`GOOGLE_SERVICE_ACCOUNT_FILE (${path}) is not a readable service account key.`, { cause });
  }
}

/** A store without credentials gets no verifier, so its purchases are unavailable. */
export function loadPurchaseVerifiers(environment: Environment): PurchaseVerifiers {
  if (environment.NODE_KIND !== 'cloud') return {};
  return { apple: loadAppleVerifier(environment), google: loadGoogleVerifier(environment) };
}
