import type { EventPayload, FestivalEvent } from '@wimpel/domain/sync/events';
import { io } from 'socket.io-client';
import type { RealtimeConnection, RealtimeOptions } from '@/types/adapters';

export function connectSocket({
  serverUrl,
  festivalId,
  getAccessToken,
  onConnectionChange,
  onEvent,
}: RealtimeOptions): RealtimeConnection {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    forceNew: true,
    // Without a token the server refuses the connection, and `resume` tries again after the next pull.
    auth: (sendHandshake) => {
      getAccessToken().then(
        (token) => sendHandshake({ token, festivalId }),
        () => sendHandshake({ festivalId }),
      );
    },
  });
  socket.on('connect', onConnectionChange).on('disconnect', onConnectionChange);
  socket.onAny((name: FestivalEvent['name'], payload: EventPayload) => onEvent({ name, payload }));

  return {
    resume() {
      if (!socket.active) socket.connect();
    },
    close() {
      socket.close();
    },
  };
}
