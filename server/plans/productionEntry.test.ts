import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createFakeProof } from '@/dev/fakes/fakePurchases';
import { dropDatabase } from '@/dev/server/databases';
import { createHttpClient } from '@/test/support/httpClient';
import { createTestDatabase } from '@/test/support/testServer';

let databaseUrl, child, exited, http;
let output = '';

function waitForUrl() {
  return new Promise((resolve, reject) => {
    exited.then(([code]) => reject(new Error(`server exited with code ${code}`)));
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const [, url] = /listening at (http:[^"]+)"/.exec(output) ?? [];
      if (url) resolve(url);
    });
  });
}

beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  const env = {
    DATABASE_URL: databaseUrl,
    SERVER_SECRET: 'test-secret-that-protects-nothing',
    PUBLIC_URL: 'http://127.0.0.1:1',
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'wimpel@club.example',
    HOST: '127.0.0.1',
    PORT: '0',
  };
  // This directory has no server.env, so a developer's own settings stay out.
  const options = { cwd: import.meta.dirname, env, stdio: ['ignore', 'pipe', 'inherit'] };
  child = spawn(process.execPath, ['--import', 'tsx', '../index.ts'], options);
  exited = once(child, 'exit');
  const server = { url: await waitForUrl() };
  const account = { clubName: 'Musikverein', email: 'anna@club.example', password: 'test-password' };
  http = createHttpClient(server, (await createHttpClient(server).post('/auth/register', account)).body.accessToken);
});

afterAll(async () => {
  child.kill();
  await exited;
  await dropDatabase(databaseUrl);
});

it('starts without store credentials and says that purchases are unavailable', async () => {
  expect((await http.get('/stores')).body).toEqual([]);
  expect(output).toContain('Purchases are unavailable for apple and google');
});

it('accepts no fake purchase', async () => {
  const { clubId } = (await http.get('/me')).body;

  const { body } = await http.post('/purchases', createFakeProof('festival_ticket', clubId));

  expect(body).toMatchObject({ code: 'storeUnavailable' });
});
