import { spawn } from 'node:child_process';
import { once } from 'node:events';

const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

/** Runs Expo's dev server on the terminal, without internet. Resolves to its exit code. */
export async function runExpo(serverPort: number): Promise<number> {
  console.log(`App in a browser: http://localhost:${EXPO_PORT} (each tab is a device)\n`);
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--dev-client', '--scheme', 'exp+wimpel', '--port', EXPO_PORT],
    {
      cwd: __dirname,
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_PORT: String(serverPort) },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
}
