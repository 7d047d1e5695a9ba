import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';

/** Writes `value` in the format that `npm run lint` expects. */
export async function writeJsonFile(filePath, value) {
  const options = await resolveConfig(filePath);
  await writeFile(filePath, await format(JSON.stringify(value), { ...options, parser: 'json' }));
}
