import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { it } from '@/test/support/serverTest';
import { createTestFestival } from '@/test/support/testFestival';

function connect(server, auth) {
  const socket = io(server.url, { transports: ['websocket'], forceNew: true, auth });
  onTestFinished(() => void socket.close());
  return new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
}

it('refuses an invalid token', async ({ server, festival }) => {
  await expect(connect(server, { token: 'invalid', festivalId: festival.festivalId })).rejects.toThrow('unauthorized');
});

it('refuses the room of another club’s festival', async ({ server, festival }) => {
  const { accessToken } = await (await createTestFestival(server)).getTokens('admin');

  await expect(connect(server, { token: accessToken, festivalId: festival.festivalId })).rejects.toThrow('notFound');
});
