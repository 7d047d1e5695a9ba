import type { FestivalEvent } from '@wimpel/domain/sync/events';
import { Server as SocketServer } from 'socket.io';
import type { ServerDependencies } from '../context';
import type { HttpApp } from '../http/createHttpApp';
import { HttpError } from '../http/HttpError';
import { shareEvents } from './shareEvents';

export interface Subscriber {
  clubId: string;
  festivalId: string;
  userId: string;
}

export interface Realtime {
  /** Sends to the festival's room, or to all of the club's sockets if `festivalId` is `null`. */
  emit: (clubId: string, festivalId: string | null, event: FestivalEvent) => void;
  /** The user's devices reconnect, which checks their token and roles again. */
  disconnectUser: (clubId: string, userId: string) => void;
  disconnectClub: (clubId: string) => void;
}

function getRoom(clubId: string, festivalId: string | null): string {
  return `${clubId}/festival/${festivalId ?? 'all'}`;
}

function getUserRoom(clubId: string, userId: string): string {
  return `${clubId}/user/${userId}`;
}

export function createRealtime(
  app: HttpApp,
  { nodeKind, databaseUrl }: ServerDependencies,
  authenticate: (handshake: unknown) => Promise<Subscriber>,
): Realtime {
  // WebSocket only, so that several processes need no sticky load balancing.
  const io = new SocketServer(app.server, { transports: ['websocket'], serveClient: false });
  if (nodeKind === 'cloud') shareEvents(io, app, databaseUrl);
  app.addHook('preClose', async () => {
    io.engine.close();
  });

  io.use((socket, next) => {
    authenticate(socket.handshake.auth).then(
      (subscriber) => {
        socket.data = subscriber;
        next();
      },
      (error: unknown) => next(new Error(error instanceof HttpError ? error.code : 'internal')),
    );
  });
  io.on('connection', (socket) => {
    const { clubId, festivalId, userId }: Subscriber = socket.data;
    void socket.join([getRoom(clubId, festivalId), getRoom(clubId, null), getUserRoom(clubId, userId)]);
  });

  return {
    emit: (clubId, festivalId, { name, payload }) => io.to(getRoom(clubId, festivalId)).emit(name, payload),
    disconnectUser: (clubId, userId) => io.in(getUserRoom(clubId, userId)).disconnectSockets(true),
    disconnectClub: (clubId) => io.in(getRoom(clubId, null)).disconnectSockets(true),
  };
}
