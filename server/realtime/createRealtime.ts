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
  const hasOtherProcesses = nodeKind === 'cloud';
  if (hasOtherProcesses) shareEvents(io, app, databaseUrl);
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

  /**
   * Returns a function that runs `action` in this process at once, and then in the others.
   * The adapter's own broadcast would make this process's sockets wait for PostgreSQL too.
   */
  function shareAction<Arguments extends unknown[]>(
    name: string,
    action: (...args: Arguments) => void,
  ): (...args: Arguments) => void {
    io.on(name, action);
    return (...args) => {
      action(...args);
      if (hasOtherProcesses) io.serverSideEmit(name, ...args);
    };
  }

  const emitToRoom = shareAction('emitToRoom', (room: string, { name, payload }: FestivalEvent) =>
    io.local.to(room).emit(name, payload),
  );
  const disconnectRoom = shareAction('disconnectRoom', (room: string) => io.local.in(room).disconnectSockets(true));

  return {
    emit: (clubId, festivalId, event) => emitToRoom(getRoom(clubId, festivalId), event),
    disconnectUser: (clubId, userId) => disconnectRoom(getUserRoom(clubId, userId)),
    disconnectClub: (clubId) => disconnectRoom(getRoom(clubId, null)),
  };
}
