import {
  roomCommands,
  type Room,
  type RoomGreeting,
} from '@hitoase/contract/socket';
import {hasCode} from './apiError';
import {getSocket, sendCommand} from './socket';

export interface RoomWatcher {
  /** After every join, first or repeated: catch up here. */
  onJoined?: (greeting: RoomGreeting) => unknown;
  /** The user may not, or no longer, see the room's subject. */
  onClosed?: () => unknown;
  onInterrupted?: () => unknown;
}

const RETRY_MS = 3000;

// A card and a detail screen may watch one room; the last to go leaves it.
const watcherCounts = new Map<string, number>();

export function watchRoom(room: Room, watcher: RoomWatcher): () => void {
  const socket = getSocket();
  let watching = true;
  let closed = false;

  function join(): void {
    if (watching && socket.connected) {
      closed = false;
      sendCommand(roomCommands.join, room).then(
        greeting => watching && watcher.onJoined?.(greeting),
        (error: unknown) =>
          hasCode(error, 'not-found')
            ? close(room)
            : setTimeout(join, RETRY_MS),
      );
    }
  }
  function close({id}: Room): void {
    if (watching && id === room.id) {
      closed = true;
      watcher.onClosed?.();
    }
  }
  // An unblock or a moderator may have opened it again.
  const rejoinIfClosed = (): unknown => closed && join();
  const interrupt = (): unknown => watcher.onInterrupted?.();

  watcherCounts.set(room.id, (watcherCounts.get(room.id) ?? 0) + 1);
  socket
    .on('connect', join)
    .on('disconnect', interrupt)
    .on('visibility:changed', rejoinIfClosed)
    .on('room:closed', close);
  join();

  return () => {
    watching = false;
    socket
      .off('connect', join)
      .off('disconnect', interrupt)
      .off('visibility:changed', rejoinIfClosed)
      .off('room:closed', close);
    const others = (watcherCounts.get(room.id) ?? 1) - 1;
    if (others > 0) {
      watcherCounts.set(room.id, others);
    } else {
      watcherCounts.delete(room.id);
      socket.emit(roomCommands.leave.name, room);
    }
  };
}
