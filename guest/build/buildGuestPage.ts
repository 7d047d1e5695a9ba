import { execFile } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { GUEST_PAGE_DIRECTORY } from '@wimpel/server/guests/guestPageDirectory';

const COMPRESSIBLE_FILE_PATTERN = /\.(html|ico|js)$/;

/** Writes both encodings, because browsers accept Brotli only over HTTPS. */
async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
}

/** Exports the guest page, without internet, to the directory that the server serves. */
export async function buildGuestPage(signal?: AbortSignal): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', GUEST_PAGE_DIRECTORY],
    { cwd: path.dirname(__dirname), env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, signal },
  );
  for (const fileName of await readdir(GUEST_PAGE_DIRECTORY, { recursive: true })) {
    if (COMPRESSIBLE_FILE_PATTERN.test(fileName)) await compressFile(path.join(GUEST_PAGE_DIRECTORY, fileName));
  }
}
