import { once } from 'node:events';
import path from 'node:path';
import { forkTypeScript } from './forkTypeScript';

/** Starts the real server as a child process on loopback, for tests that kill it and for benchmarks. */
export async function startServerProcess(options) {
  const entryPath = path.join(__dirname, 'serverProcessEntry.ts');
  const child = forkTypeScript(entryPath, [JSON.stringify({ port: 0, ...options })], {
    // The heap limit is that of `npm start`.
    execArgv: ['--max-old-space-size=1024'],
  });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') throw new Error(`server process exited with code ${child.exitCode}`);

  return {
    url,
    port: Number(new URL(url).port),
    child,
    async getMemoryUsage() {
      child.send('memoryUsage');
      return (await once(child, 'message'))[0];
    },
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      await exited;
    },
  };
}
