import {z} from 'zod';
import type {AnnouncementServerEvents} from './announcements';
import type {BadgeServerEvents} from './badges';
import type {VisibilityServerEvents} from './blocks';
import type {ChatServerEvents} from './chat';
import type {EventCounts, EventServerEvents} from './events';
import {id} from './fields';
import type {ImageServerEvents} from './images';
import type {Point} from './liveScores';
import type {NotificationServerEvents} from './notifications';
import {returns, type Command} from './route';
import type {ScorekeeperServerEvents} from './scorekeepers';
import type {TeamServerEvents} from './teams';
import type {TournamentServerEvents} from './tournamentFeed';

const room = z.object({
  type: z.enum(['event', 'tournament', 'conversation']),
  id,
});
export type Room = z.output<typeof room>;

/** The state at the time of joining, so that nothing between fetch and join is missed. */
export interface RoomGreeting {
  counts?: EventCounts;
  revision?: number;
  /** The latest of each match in play. */
  points?: Point[];
  /** What can change in a tournament without making a revision. */
  extras?: {canScore: boolean; spectatorUrl: string | null; photoIds: string[]};
}

export const roomCommands = {
  join: {
    name: 'room:join',
    input: room,
    output: returns<Room & RoomGreeting>(),
  },
  leave: {name: 'room:leave', input: room, output: returns<Room>()},
} satisfies Record<string, Command>;

export interface ServerEvents
  extends
    AnnouncementServerEvents,
    BadgeServerEvents,
    ChatServerEvents,
    EventServerEvents,
    ImageServerEvents,
    NotificationServerEvents,
    ScorekeeperServerEvents,
    TeamServerEvents,
    TournamentServerEvents,
    VisibilityServerEvents {
  /** The server may have missed changes: refetch what is on screen. */
  resync: () => void;
  /** The viewer may no longer see this room's subject. */
  'room:closed': (room: Room) => void;
}
