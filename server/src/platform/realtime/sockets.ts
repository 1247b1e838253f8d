import {toLanguage, type Language} from '@hitoase/contract/languages';
import type {Command, Input, Output} from '@hitoase/contract/route';
import type {Room, ServerEvents} from '@hitoase/contract/socket';
import {Server, type DefaultEventsMap, type Socket} from 'socket.io';
import type {Context} from '../context';
import {batched} from '../database/batched';
import type {Limit} from '../limiter';
import {explain, Refusal} from '../refusal';
import {viewerOf, type Authenticator, type Viewer} from '../viewer';

interface SocketData {
  userId: string;
  sessionId: string;
}

type Untyped = DefaultEventsMap;
export type SocketServer = Server<Untyped, ServerEvents, Untyped, SocketData>;
export type UserSocket = Socket<Untyped, ServerEvents, Untyped, SocketData>;

interface CommandCall<C extends Command> {
  viewer: Viewer;
  input: Input<C>;
  socket: UserSocket;
}

export interface Sockets {
  io: SocketServer;
  /** Serves a client event. One socket's events run in the order sent. */
  serve<C extends Command>(
    command: C,
    handler: (call: CommandCall<C>) => Promise<Output<C>>,
  ): void;
  emitToUsers<Name extends keyof ServerEvents>(
    userIds: string[],
    name: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ): void;
  /** Whether the user has a socket on this process. */
  isConnected(userId: string): boolean;
}

const COMMAND_LIMIT: Limit = {name: 'commands', uses: 1200, minutes: 1};

export type Audience = Room | {type: 'user'; id: string};

export const roomName = ({type, id}: Audience): string => `${type}:${id}`;

const userRoom = (id: string): string => roomName({type: 'user', id});

// Browsers can't set a websocket's headers, so the handshake may name it too.
const languageOf = ({handshake: {auth, headers}}: UserSocket): Language =>
  toLanguage(auth.language ?? headers['accept-language']);

const isAcknowledgement = (sent: unknown): sent is (answer: unknown) => void =>
  typeof sent === 'function';

export function createSockets(context: Context, auth: Authenticator): Sockets {
  const {limiter, log} = context;
  const commands = new Map<
    string,
    (socket: UserSocket, sent: unknown) => Promise<unknown>
  >();
  // Websocket only, so several processes need no sticky routing.
  const io: SocketServer = new Server({
    transports: ['websocket'],
    // So that "Live" outlasts a silent loss of signal by 15 seconds at most.
    pingInterval: 7500,
    pingTimeout: 7500,
    maxHttpBufferSize: 256 * 1024,
  });

  const isSignedIn = batched(async (sessionIds: string[]) => {
    const valid = await auth.stillValid(sessionIds);
    return sessionIds.map(id => valid.includes(id));
  });

  async function admit(socket: UserSocket): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    const caller = await auth.identify(typeof token === 'string' ? token : '');
    socket.data = {userId: caller.id, sessionId: caller.sessionId};
  }

  async function answer(
    socket: UserSocket,
    name: string,
    sent: unknown,
    previous: Promise<unknown>,
  ): Promise<unknown> {
    await limiter.spend(COMMAND_LIMIT, socket.data.userId);
    await previous;
    const valid = await isSignedIn(socket.data.sessionId);
    const command = commands.get(name);
    if (!valid || !command) {
      throw new Refusal(valid ? 'not-found' : 'unauthenticated');
    }
    return command(socket, sent);
  }

  io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => {
        const data = explain(error, languageOf(socket), log);
        next(Object.assign(new Error(data.error.message), {data}));
      },
    );
  });

  io.on('connection', socket => {
    void socket.join(userRoom(socket.data.userId));
    let latest: Promise<unknown> = Promise.resolve();
    socket.onAny((name: string, ...sent: unknown[]) => {
      latest = answer(socket, name, sent[0], latest)
        .catch((error: unknown) => explain(error, languageOf(socket), log))
        .then(sent.find(isAcknowledgement));
    });
  });

  return {
    io,
    serve(command, handler) {
      commands.set(command.name, (socket, sent) =>
        handler({
          socket,
          viewer: viewerOf(context, socket.data.userId),
          // TypeScript can't follow a generic command to its schema's output.
          input: command.input.parse(sent) as Input<typeof command>,
        }),
      );
    },
    emitToUsers(userIds, name, ...payload) {
      // Socket.IO would send to everyone if it were given an empty list of rooms.
      if (userIds.length > 0) {
        io.to(userIds.map(userRoom)).emit<keyof ServerEvents>(name, ...payload);
      }
    },
    isConnected: userId => io.sockets.adapter.rooms.has(userRoom(userId)),
  };
}
