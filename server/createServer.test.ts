import { delay } from 'es-toolkit';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createDevDependencies } from '@/dev/server/createDevDependencies';
import { dropDatabase } from '@/dev/server/databases';
import { connectSocket } from '@/services/sync/connectSocket';
import { createTestFestival } from '@/test/support/testFestival';
import { createTestDatabase } from '@/test/support/testServer';
import { revokeTokens } from './accounts/revokeTokens';
import { createServer } from './createServer';

/** Creates cloud servers at the same moment, on one empty database. */
async function createServers(serverCount, overrides = {}) {
  const dependencies = { ...createDevDependencies(await createTestDatabase()), ...overrides };
  const servers = await Promise.all(Array.from({ length: serverCount }, () => createServer(dependencies)));
  onTestFinished(async () => {
    await Promise.allSettled(servers.map((server) => server.close()));
    await dropDatabase(dependencies.databaseUrl);
  });
  return servers;
}

/** Connects the counter's socket to `server`, and returns its mocked listeners. */
async function connectCounter(server, festival) {
  const listeners = { onConnectionChange: vi.fn(), onEvent: vi.fn() };
  const socket = connectSocket({
    ...listeners,
    serverUrl: await server.app.listen({ host: '127.0.0.1', port: 0 }),
    festivalId: festival.festivalId,
    getAccessToken: async () => (await festival.getTokens('counter')).accessToken,
  });
  onTestFinished(socket.close);
  await expect.poll(() => listeners.onConnectionChange).toHaveBeenCalled();
  return listeners;
}

it('migrates once when three servers start together', async () => {
  const servers = await createServers(3);

  expect(new Set(servers.map(({ context }) => context.node.id)).size).toBe(1);
});

it('delivers an event to a socket of another server', async () => {
  const [writer, reader] = await createServers(2);
  const festival = await createTestFestival({ ...writer, clock: Date });
  const listeners = await connectCounter(reader, festival);

  await festival.bookOrder(7, [[1, 'Beer']]);

  await expect.poll(() => listeners.onEvent).toHaveBeenCalledWith(expect.objectContaining({ name: 'order:created' }));
});

it('disconnects a signed-out user from another server', async () => {
  const [writer, reader] = await createServers(2);
  const festival = await createTestFestival({ ...writer, clock: Date });
  const listeners = await connectCounter(reader, festival);

  await festival.runWrite((write) => revokeTokens(write, festival.userIds.counter));

  await expect.poll(() => listeners.onConnectionChange.mock.lastCall[0]).toBe('io server disconnect');
});

it('finishes a running request when it closes', async () => {
  const [{ app, context, close }] = await createServers(1);
  let closing;
  app.get('/slow', { config: { access: 'public' } }, async () => {
    closing = close();
    await delay(100);
    return context.db.selectFrom('nodeIdentity').select('id').execute();
  });

  const response = await fetch(`${await app.listen({ host: '127.0.0.1', port: 0 })}/slow`);
  await closing;

  expect(response.status).toBe(200);
});

it.each([
  { trustedProxies: ['127.0.0.1'], expected: '203.0.113.7' },
  { trustedProxies: [], expected: '127.0.0.1' },
])(
  'takes $expected as the client address with trustedProxies $trustedProxies',
  async ({ trustedProxies, expected }) => {
    const [{ app }] = await createServers(1, { trustedProxies });
    app.get('/address', { config: { access: 'public' } }, async (request) => request.ip);

    const response = await app.inject({ url: '/address', headers: { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' } });

    expect(response.body).toBe(expected);
  },
);
