import {z} from 'zod';
import {
  byId,
  instant,
  latitude,
  longitude,
  optionalText,
  text,
  wholeNumber,
} from './fields';
import type {Image} from './images';
import type {Person} from './people';
import {region, type Coordinates, type Region} from './regions';
import {returns, type Route} from './route';
import {sport, type Sport} from './sports';

export const TITLE_MAX = 60;
export const VENUE_NAME_MAX = 80;
export const CONDITION_NOTE_MAX = 30;
export const DESCRIPTION_MAX = 2000;

export const genderConditions = ['any', 'mixed', 'male', 'female'] as const;
export type GenderCondition = (typeof genderConditions)[number];

export const tournamentFormats = ['knockout', 'league'] as const;
export type TournamentFormat = (typeof tournamentFormats)[number];

export type EventStatus = 'open' | 'full' | 'cancelled' | 'finished' | 'hidden';
export type EntryStatus = 'joined' | 'waitlisted' | 'cancelled' | 'removed';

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
  feeYen: number;
  capacity: number;
  genderCondition: GenderCondition;
  photos: Image[];
  isTournament: boolean;
  tournamentId: string | null;
  tournamentFormat: TournamentFormat | null;
  myEntry: Entry | null;
}

export interface Entrant extends Person {
  status: 'joined' | 'waitlisted';
}

export interface EventDetail extends EventSummary {
  description: string;
  levelNote: string | null;
  ageNote: string | null;
  createdAt: string;
  host: Person | null;
  /** In order of entry. Only the host also gets those who are waiting. */
  entrants: Entrant[];
}

const eventFields = z.object({
  title: text({max: TITLE_MAX}),
  sport,
  startsAt: instant,
  endsAt: instant,
  venueName: text({max: VENUE_NAME_MAX}),
  lat: latitude,
  lng: longitude,
  region,
  feeYen: wholeNumber(0, 100_000),
  capacity: wholeNumber(2, 500),
  genderCondition: z.enum(genderConditions),
  levelNote: optionalText({max: CONDITION_NOTE_MAX}),
  ageNote: optionalText({max: CONDITION_NOTE_MAX}),
  description: text({min: 0, max: DESCRIPTION_MAX, multiline: true}),
});
export type EventFields = z.output<typeof eventFields>;

export const eventRoutes = {
  create: {
    method: 'post',
    path: '/events',
    status: 201,
    input: eventFields.refine(({startsAt, endsAt}) => endsAt > startsAt, {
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
} satisfies Record<string, Route>;

export const eventRefusals = {
  'starts-in-past': 400,
  'event-started': 409,
  'event-closed': 409,
  'event-is-tournament': 409,
  'gender-required': 403,
  'gender-condition': 403,
} as const;

export const eventNoticeKinds = ['waitlist-promoted'] as const;

export interface EventServerEvents {
  'event:counts': (counts: EventCounts) => void;
}
