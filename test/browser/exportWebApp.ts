import path from 'node:path';
import { buildGuestPage } from '../../guest/build/buildGuestPage';
import { ROOT_DIRECTORY, runExpoCommand } from '../support/runExpoCommand';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

export const WEB_APP_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** `REUSE_WEB_BUILD=1` skips the exports while only tests are being edited. */
export default async function exportWebApp() {
  if (process.env.REUSE_WEB_BUILD) return;
  runExpoCommand(DEV_DIRECTORY, ['export', '--platform', 'web', '--no-minify']);
  await buildGuestPage();
}
