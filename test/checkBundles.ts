import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import demoAccounts from '@/dev/demo-accounts.json';
import { ROOT_DIRECTORY, runExpoCommand } from './support/runExpoCommand';

const PLATFORMS = ['android', 'ios'];

runExpoCommand(ROOT_DIRECTORY, ['export', '--source-maps'], { EXPO_PUBLIC_SERVER_URL: 'https://localhost' });

for (const platform of PLATFORMS) {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundlePath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.hbc')),
  );
  const bundle = readFileSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  assert.ok(sources.includes('/createApp.tsx'), `${platform} source map has paths relative to the repository`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|server)\//.test(source)),
    [],
  );
  assert.deepEqual(
    demoAccounts.filter(({ email, password }) => bundle.includes(email) || bundle.includes(password)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, ${(bundle.length / 1e6).toFixed(1)} MB, none from dev/`);
}
