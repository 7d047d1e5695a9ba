import { once } from 'node:events';
import path from 'node:path';
import { noop } from 'es-toolkit';
import demoAccounts from '@/dev/demo-accounts.json';
import { forkTypeScript } from '../support/forkTypeScript';
import { createHttpClient } from '../support/httpClient';
import { TestDevice } from '../support/TestDevice';

/** Starts the real server with the demo club. It is a child process, because it cannot run under a phone preset. */
export async function startDemoServer() {
  const child = forkTypeScript(path.join(__dirname, 'demoServerEntry.ts'));
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') throw new Error(`demo server exited with code ${child.exitCode}`);

  return {
    url,
    fetch: globalThis.nodeFetch,
    // The presets have no WebSocket, so devices rely on polling.
    connectRealtime: () => ({ resume: noop, close: noop }),
    async destroy() {
      child.disconnect();
      await exited;
    },
  };
}

/** Returns a device of the demo club's admin that has pulled the active festival. */
export async function startAdminDevice(server) {
  const { email, password } = demoAccounts.find(({ role }) => role === 'admin');
  const { body: tokens } = await createHttpClient(server).post('/auth/login', { email, password });
  const { body: festivals } = await createHttpClient(server, tokens.accessToken).get('/festivals');
  return TestDevice.start(server, tokens, festivals.find(({ status }) => status === 'active').id);
}
