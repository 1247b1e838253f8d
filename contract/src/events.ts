import {z} from 'zod';
import {
  byId,
  id,
  instant,
  listOf,
  optionalNumber,
  optionalText,
  retryFields,
  text,
  timeCursor,
  wholeNumber,
} from './fields';
import type {Image} from './images';
import type {Person} from './people';
import {publicText} from './publicText';
import type {Coordinates, Region} from './regions';
import {returns, type Page, type Route} from './route';
import {sport, type Sport} from './sports';
import {place} from './venues';

export const TITLE_MAX = 60;
export const CONDITION_NOTE_MAX = 30;
export const DESCRIPTION_MAX = 2000;
export const PHOTOS_MAX = 5;
export const CANCEL_REASON_MAX = 200;
export const REPEAT_WEEKS_MAX = 13;

export const genderConditions = ['any', 'mixed', 'male', 'female'] as const;
export type GenderCondition = (typeof genderConditions)[number];

/** `any` and `mixed` admit everyone. */
export const isRestricted = (condition: GenderCondition): boolean =>
  condition === 'male' || condition === 'female';

export const tournamentFormats = ['knockout', 'league'] as const;
export type TournamentFormat = (typeof tournamentFormats)[number];

export type EventStatus = 'open' | 'full' | 'cancelled' | 'finished' | 'hidden';
export type EntryStatus = 'joined' | 'waitlisted' | 'cancelled' | 'removed';

/** Any other event is read-only. */
export const isGoingAhead = ({status}: {status: EventStatus}): boolean =>
  status === 'open' || status === 'full';

export interface Entry {
  id: string;
  eventId: string;
  userId: string;
  status: EntryStatus;
  /** From 1, while waitlisted. */
  waitlistPosition: number | null;
  createdAt: string;
}

export interface EventCounts {
  eventId: string;
  joinedCount: number;
  waitlistCount: number;
  status: EventStatus;
}

/** An event as lists show it. A tournament's counts teams, not people. */
export interface EventSummary
  extends Coordinates, Omit<EventCounts, 'eventId'> {
  id: string;
  hostId: string | null;
  title: string;
  sport: Sport;
  startsAt: string;
  endsAt: string;
  venueName: string;
  region: Region;
  /** Null for a tournament whose organiser gave none. */
  feeYen: number | null;
  capacity: number;
  genderCondition: GenderCondition;
  beginnersWelcome: boolean;
  /** Only the members of its host team see it. */
  membersOnly: boolean;
  levelNote: string | null;
  photos: Image[];
  isTournament: boolean;
  tournamentId: string | null;
  tournamentFormat: TournamentFormat | null;
  /** Its tournament's league or groups are followed by play-offs. */
  hasPlayoffs: boolean;
  /** Its tournament has fixtures, and so takes no more entries. */
  isDrawn: boolean;
  /** Its tournament's deadline for entries. */
  entriesCloseAt: string | null;
  /** In a search, the match day for which a weekly tournament is listed. */
  matchDayStartsAt?: string | null;
  /** In the schedule: its tournament has accepted one of the viewer's teams. */
  myTeamAccepted?: boolean;
  myEntry: Entry | null;
}

export const entrantStatuses = ['joined', 'waitlisted'] as const;

export interface Entrant extends Person {
  status: (typeof entrantStatuses)[number];
}

export interface EventDetail extends EventSummary {
  description: string;
  ageNote: string | null;
  createdAt: string;
  host: Person | null;
  /** Set for as long as the host owns that team. */
  hostTeamId: string | null;
  hostTeamName: string | null;
  cancelReason: string | null;
  /** How many later weeks of its series are going ahead. */
  laterWeeks: number;
  /** For `sharePath`. */
  shareKey: string;
  /** The first few to have joined; the `entrants` route lists them all. */
  entrants: Entrant[];
}

export const eventFields = z.object({
  title: publicText(text({max: TITLE_MAX})),
  sport,
  startsAt: instant,
  endsAt: instant,
  venueName: place.shape.name,
  ...place.omit({name: true}).shape,
  feeYen: wholeNumber(0, 100_000),
  capacity: wholeNumber(2, 500),
  genderCondition: z.enum(genderConditions),
  beginnersWelcome: z.boolean().optional(),
  levelNote: publicText(optionalText({max: CONDITION_NOTE_MAX})),
  ageNote: publicText(optionalText({max: CONDITION_NOTE_MAX})),
  description: publicText(
    text({min: 0, max: DESCRIPTION_MAX, multiline: true}),
  ),
  hostTeamId: id.nullish(),
  membersOnly: z.boolean().optional(),
  photoIds: listOf(id, 100)
    .transform(ids => [...new Set(ids)])
    .refine(ids => ids.length <= PHOTOS_MAX, `tooManyPhotos:${PHOTOS_MAX}`)
    .optional(),
});
export type EventFields = z.output<typeof eventFields>;

/** Applies an edit or a cancellation to the later weeks of the series too. */
const andLater = z.boolean().optional();

export const schedulePeriods = ['upcoming', 'past'] as const;
export type SchedulePeriod = (typeof schedulePeriods)[number];

export const eventRoutes = {
  create: {
    method: 'post',
    path: '/events',
    status: 201,
    input: eventFields
      .extend({
        ...retryFields,
        /** The number of weekly events to create, including the first. */
        repeatWeeks: optionalNumber(wholeNumber(2, REPEAT_WEEKS_MAX)),
      })
      .refine(({membersOnly, hostTeamId}) => !membersOnly || hostTeamId, {
        path: ['hostTeamId'],
        error: 'membersOnlyNeedsTeam',
      })
      .refine(({startsAt, endsAt}) => endsAt > startsAt, {
        path: ['endsAt'],
        error: 'endsBeforeStart',
      }),
    output: returns<EventDetail>(),
  },
  read: {
    method: 'get',
    path: '/events/:id',
    input: byId,
    output: returns<EventDetail>(),
  },
  edit: {
    method: 'patch',
    path: '/events/:id',
    input: eventFields.partial().extend({id, andLater}),
    output: returns<EventDetail>(),
  },
  cancel: {
    method: 'post',
    path: '/events/:id/cancel',
    input: byId.extend({
      andLater,
      reason: publicText(optionalText({max: CANCEL_REASON_MAX})),
    }),
    output: returns<EventDetail>(),
  },
  join: {
    method: 'put',
    path: '/events/:id/entry',
    input: byId,
    output: returns<Entry>(),
  },
  cancelEntry: {
    method: 'delete',
    path: '/events/:id/entry',
    input: byId,
    output: returns<Entry>(),
  },
  entrants: {
    method: 'get',
    path: '/events/:id/entrants',
    input: byId.extend({
      status: z.enum(entrantStatuses).default('joined'),
      cursor: wholeNumber(0, Number.MAX_SAFE_INTEGER).default(0),
    }),
    output: returns<Page<Entrant>>(),
  },
  removeEntrant: {
    method: 'delete',
    path: '/events/:id/entrants/:userId',
    input: byId.extend({userId: id}),
    output: returns<Entry>(),
  },
  /** For the host team's owner: the members who have neither joined nor queued. */
  missingMembers: {
    method: 'get',
    path: '/events/:id/missing-members',
    input: byId,
    output: returns<Page<Person>>(),
  },
  ofTeam: {
    method: 'get',
    path: '/teams/:id/events',
    input: byId.extend({cursor: timeCursor}),
    output: returns<Page<EventSummary>>(),
  },
  schedule: {
    method: 'get',
    path: '/me/schedule',
    input: z.object({
      period: z.enum(schedulePeriods).default('upcoming'),
      cursor: timeCursor,
    }),
    output: returns<Page<EventSummary>>(),
  },
} satisfies Record<string, Route>;

export const eventRefusals = {
  'starts-in-past': 400,
  'starts-too-late': 400,
  'lasts-too-long': 400,
  'outside-japan': 400,
  'event-started': 409,
  'event-closed': 409,
  'event-is-tournament': 409,
  'gender-required': 403,
  'gender-condition': 403,
  'gender-narrowed': 409,
  'capacity-below-joined': 409,
  'host-team-not-owned': 403,
  'outsiders-entered': 409,
  'removed-from-event': 403,
} as const;

export const eventNotificationKinds = [
  'waitlist-promoted',
  'event-changed',
  'event-cancelled',
  'event-reminder',
  'entrant-removed',
] as const;

export interface EventServerEvents {
  'event:counts': (counts: EventCounts) => void;
  /** It was edited or cancelled: fetch it again. */
  'event:changed': (change: {eventId: string}) => void;
}
