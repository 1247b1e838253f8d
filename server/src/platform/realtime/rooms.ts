import {
  roomCommands,
  type Room,
  type RoomGreeting,
  type ServerEvents,
} from '@hitoase/contract/socket';
import memoize from 'lodash/memoize';
import {batched} from '../database/batched';
import type {Queryable} from '../database/database';
import {selectDeniedIndexes, type Admission, type RoomMember} from '../queries';
import {Refusal} from '../refusal';
import type {Authenticator} from '../viewer';
import {
  roomName,
  type Audience,
  type Sockets,
  type UserSocket,
} from './sockets';
import {defineTopic, type Topics} from './topics';

/** The answer to a join. It is a function where it differs from user to user. */
type Greeting = RoomGreeting | ((userId: string) => RoomGreeting);

interface RoomRules {
  admits: Admission;
  /** Runs once the socket is in the room. */
  greet?(id: string): Promise<Greeting>;
}

/** A room's rules for one socket at a time. Those that join together share their queries. */
interface OfferedRoom {
  admits: Admission;
  mayJoin(member: RoomMember): Promise<boolean>;
  greet(id: string): Promise<Greeting | undefined>;
}

const withBatching = (db: Queryable, rules: RoomRules): OfferedRoom => ({
  admits: rules.admits,
  mayJoin: batched(async (members: RoomMember[]) => {
    const barred = await selectDeniedIndexes(db, rules.admits, members);
    return members.map((_, index) => !barred.includes(index));
  }),
  greet: batched((ids: string[]) => {
    // A room that fails must not fail the others.
    const greetOnce = memoize(async (id: string) =>
      rules.greet?.(id).catch((error: Error) => error),
    );
    return Promise.all(ids.map(id => greetOnce(id)));
  }),
});

export interface Rooms {
  offer(type: Room['type'], rules: RoomRules): void;
  /** Whether anyone on this process is in the room. */
  isWatched(room: Room): boolean;
  /** The payload is the same for all, so it holds no person or image URL. */
  emit<Name extends keyof ServerEvents>(
    room: Room,
    name: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ): void;
}

/**
 * Checks the sockets of a user or a room again: one whose session has ended is
 * disconnected, and the rest leave the rooms that no longer admit them.
 */
export const accessChanged = defineTopic<Audience>('access-changed');

export function createRooms(
  db: Queryable,
  sockets: Sockets,
  topics: Topics,
  auth: Authenticator,
): Rooms {
  const {io} = sockets;
  const offered = new Map<Room['type'], OfferedRoom>();

  async function leaveClosedRooms(audience: UserSocket[]): Promise<void> {
    for (const [type, {admits}] of offered) {
      const prefix = roomName({type, id: ''});
      const members = audience.flatMap(socket =>
        [...socket.rooms]
          .filter(name => name.startsWith(prefix))
          .map(name => ({
            socket,
            userId: socket.data.userId,
            id: name.slice(prefix.length),
          })),
      );
      const barred = new Set(
        members.length > 0
          ? await selectDeniedIndexes(db, admits, members)
          : [],
      );
      for (const {socket, id} of members.filter((_, n) => barred.has(n))) {
        await socket.leave(prefix + id);
        socket.emit('room:closed', {type, id});
      }
    }
  }

  async function recheck(socketIds: Iterable<string>): Promise<void> {
    const audience = [...new Set(socketIds)].flatMap(
      id => io.sockets.sockets.get(id) ?? [],
    );
    if (audience.length === 0) {
      return;
    }
    const valid = new Set(
      await auth.stillValid(audience.map(({data}) => data.sessionId)),
    );
    for (const socket of audience) {
      if (!valid.has(socket.data.sessionId)) {
        socket.disconnect();
      }
    }
    await leaveClosedRooms(audience);
  }

  sockets.serve(roomCommands.join, async ({viewer, input: room, socket}) => {
    const rules = offered.get(room.type);
    if (!rules || !(await rules.mayJoin({userId: viewer.id, id: room.id}))) {
      throw new Refusal('not-found');
    }
    await socket.join(roomName(room));
    const greeting = await rules.greet(room.id);
    return {
      ...room,
      ...(typeof greeting === 'function' ? greeting(viewer.id) : greeting),
    };
  });
  sockets.serve(roomCommands.leave, async ({input: room, socket}) => {
    await socket.leave(roomName(room));
    return room;
  });

  topics.onAll(accessChanged, audiences =>
    recheck(
      audiences.flatMap(audience => [
        ...(io.sockets.adapter.rooms.get(roomName(audience)) ?? []),
      ]),
    ),
  );
  topics.onGap(() => {
    io.emit('resync');
    return recheck(io.sockets.sockets.keys());
  });

  return {
    offer: (type, rules) => offered.set(type, withBatching(db, rules)),
    isWatched: room => io.sockets.adapter.rooms.has(roomName(room)),
    emit: (room, name, ...payload) =>
      io.to(roomName(room)).emit<keyof ServerEvents>(name, ...payload),
  };
}
