import type { ApiErrorCode } from '@wimpel/domain/common/apiErrors';
import { HttpError } from '../http/HttpError';
import { pairWithCloud } from '../nodes/pairing/pairWithCloud';
import { runCommand } from './runCommand';
import { StartupError } from './StartupError';

const REMEDIES: Partial<Record<ApiErrorCode, string>> = {
  invalidPairingCode: 'Create a new code in the app, under Admin > Connection.',
  nodeHasClub: 'This computer holds another club. Set DATABASE_URL to an empty database.',
  clubExists: 'Sign in to the cloud and create the code there.',
  emailTaken:
    'Sign in to the cloud with that address and delete that account, then pair again. Nothing was copied, and this computer keeps working.',
};

function describeFailure(error: unknown, cloudUrl: string): string {
  if (error instanceof HttpError) return `${error.message}. ${REMEDIES[error.code] ?? 'Try again later.'}`;
  return `no usable response from ${cloudUrl} (${String(error)}). Check CLOUD_URL and the internet connection.`;
}

runCommand('npm run pair -- CODE', async (context, code, { NODE_KIND, CLOUD_URL }) => {
  if (NODE_KIND !== 'on-site' || !CLOUD_URL) throw new StartupError('Pairing needs NODE_KIND=on-site and CLOUD_URL.');
  try {
    const { clubName } = await pairWithCloud(context, CLOUD_URL, code);
    return `Paired with ${CLOUD_URL} for ${clubName}. Data is copied in both directions while the server runs.`;
  } catch (cause) {
    throw new StartupError(`Not paired: ${describeFailure(cause, CLOUD_URL)}`, { cause });
  }
});
