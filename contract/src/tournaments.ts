import {z} from 'zod';
import {TITLE_MAX, tournamentFormats, type TournamentFormat} from './events';
import {byId, id, instant, text, timeCursor, wholeNumber} from './fields';
import type {Image} from './images';
import {atJapanTime, japanDay, shiftDay} from './japanTime';
import {
  moveFields,
  scoreFields,
  seenMatch,
  timetableFields,
  walkoverFields,
  type Match,
  type MatchChange,
} from './matches';
import type {Person} from './people';
import {region, type Coordinates, type Region} from './regions';
import {returns, type Page, type Returns, type Route} from './route';
import {sport, type Sport} from './sports';
import {place} from './venues';

export interface TeamEntry {
  id: string;
  tournamentId: string;
  teamId: string;
  teamName: string;
  status: 'pending' | 'accepted' | 'rejected';
  /** From 1, among the accepted teams in order of entry. */
  seed: number | null;
  /** It left after the draw. */
  withdrawn: boolean;
}

export interface Standing {
  teamId: string;
  /** In a knockout, shared by a round's losers, and null while still in. */
  rank: number | null;
  played: number;
  won: number;
  drawn: number;
  lost: number;
  goalsFor: number;
  goalsAgainst: number;
  points: number;
  /** Only its name separates it from a neighbour in the table. */
  byName: boolean;
}

export interface TournamentSummary {
  id: string;
  name: string;
  sport: Sport;
  format: TournamentFormat;
  status: 'entry' | 'running' | 'finished' | 'cancelled';
  startsAt: string;
  venue: string;
}

/** By these ids an app finds its copies of one that a moderator withdraws. */
export interface ListedTournament extends TournamentSummary {
  eventId: string;
  organiserId: string | null;
}

export interface TeamTournament extends ListedTournament {
  entryStatus: 'pending' | 'accepted';
  isChampion: boolean;
}

export interface TournamentDetails extends TournamentSummary, Coordinates {
  eventId: string;
  maxTeams: number;
  endsAt: string;
  region: Region;
  matchMinutes: number | null;
  /** The revision that made the current fixtures. */
  drawRevision: number | null;
  championTeamId: string | null;
  /** In order of entry. */
  entries: TeamEntry[];
}

/** All that is the same for every viewer. */
export interface TournamentState extends TournamentDetails {
  revision: number;
  /** By round, then position. */
  matches: Match[];
  standings: Standing[];
}

export interface Tournament extends TournamentState {
  organiserId: string | null;
  organiser: Person | null;
  /** A moderator hid it, so only its organiser sees it. */
  hidden: boolean;
  teamPhotos: Record<string, Image | null>;
  /** For the organiser, who can write to them. */
  teamOwnerIds: Record<string, string | null> | null;
  /** For the organiser, while the link is on. */
  spectatorUrl: string | null;
}

export interface Revisions {
  tournamentId: string;
  fromRevision: number;
  revision: number;
}

/** What differs between two revisions. Of the matches, only those that do. */
export type TournamentChange = Revisions & Partial<TournamentState>;

/** When a tournament ends unless its organiser says otherwise. */
export const endOfStartDay = (startsAt: string): string =>
  atJapanTime(shiftDay(japanDay(startsAt), 1)).toISOString();

/** Null if the organiser named no end. */
export const chosenEnd = ({
  startsAt,
  endsAt,
}: Pick<TournamentDetails, 'startsAt' | 'endsAt'>): string | null =>
  endsAt === endOfStartDay(startsAt) ? null : endsAt;

const tournamentFields = place.extend({
  name: text({max: TITLE_MAX}),
  sport,
  format: z.enum(tournamentFormats),
  maxTeams: wholeNumber(2, 32),
  startsAt: instant,
  endsAt: instant.nullish(),
  venue: place.shape.name,
});
export type TournamentFields = z.output<typeof tournamentFields>;

const byEntry = byId.extend({entryId: id});

/** A write that answers with its change, so its sender needs no socket. */
const write = <Input extends z.ZodType>(
  method: Route['method'],
  path: string,
  input: Input,
): Pick<Route, 'method' | 'path'> & {
  input: Input;
  output: Returns<TournamentChange>;
} => ({method, path, input, output: returns()});

export const tournamentWrites = {
  edit: write(
    'patch',
    '/tournaments/:id',
    tournamentFields.partial().extend({id}),
  ),
  cancel: write('post', '/tournaments/:id/cancel', byId),
  decideEntry: write(
    'patch',
    '/tournaments/:id/entries/:entryId',
    byEntry.extend({status: z.enum(['accepted', 'rejected'])}),
  ),
  pullOut: write('delete', '/tournaments/:id/entries/:entryId', byEntry),
  withdraw: write(
    'put',
    '/tournaments/:id/entries/:entryId/withdrawal',
    byEntry,
  ),
  reinstate: write(
    'delete',
    '/tournaments/:id/entries/:entryId/withdrawal',
    byEntry,
  ),
  draw: write('post', '/tournaments/:id/fixtures', byId),
  undoDraw: write('delete', '/tournaments/:id/fixtures', byId),
  fillTimetable: write(
    'put',
    '/tournaments/:id/timetable',
    timetableFields.extend({id}),
  ),
  saveScore: write('put', '/matches/:id/result', scoreFields),
  saveWalkover: write('put', '/matches/:id/walkover', walkoverFields),
  clearResult: write('delete', '/matches/:id/result', seenMatch),
  moveMatch: write('put', '/matches/:id/slot', moveFields),
};

export const tournamentRoutes = {
  ...tournamentWrites,
  create: {
    method: 'post',
    path: '/tournaments',
    status: 201,
    input: tournamentFields.extend({clientId: id.optional()}),
    output: returns<Tournament>(),
  },
  read: {
    method: 'get',
    path: '/tournaments/:id',
    input: byId,
    output: returns<Tournament>(),
  },
  live: {
    method: 'get',
    path: '/live-tournaments',
    input: z.object({region, sport}).partial(),
    output: returns<Page<ListedTournament>>(),
  },
  ofTeam: {
    method: 'get',
    path: '/teams/:id/tournaments',
    input: byId.extend({cursor: timeCursor}),
    output: returns<Page<TeamTournament>>(),
  },
  enter: {
    method: 'post',
    path: '/tournaments/:id/entries',
    status: 201,
    input: byId.extend({teamId: id}),
    output: returns<TeamEntry>(),
  },
  matchHistory: {
    method: 'get',
    path: '/matches/:id/history',
    input: byId,
    output: returns<Page<MatchChange>>(),
  },
  openSpectatorLink: {
    method: 'put',
    path: '/tournaments/:id/spectator-link',
    input: byId,
    output: returns<{url: string}>(),
  },
  revokeSpectatorLink: {
    method: 'delete',
    path: '/tournaments/:id/spectator-link',
    input: byId,
  },
} satisfies Record<string, Route>;

export const tournamentRefusals = {
  'organiser-only': 403,
  'entry-owner-only': 403,
  'tournament-cancelled': 409,
  'tournament-ends-early': 400,
  'fixed-by-draw': 409,
  'fixed-by-entries': 409,
  'below-accepted-teams': 409,
  'entries-locked': 409,
  'already-entered': 409,
  'entry-declined': 409,
  'wrong-sport': 409,
  'too-many-entries': 409,
  'tournament-full': 409,
  'too-few-teams': 409,
  'not-running': 409,
  'draw-has-results': 409,
  'team-in-tournament': 409,
  'match-not-ready': 409,
  'match-not-played': 409,
  'match-changed': 409,
  'next-match-done': 409,
  'winner-not-in-match': 400,
  'decider-needed': 400,
  'shootout-not-needed': 400,
  'court-clash': 409,
  'team-clash': 409,
  'order-clash': 409,
} as const;

export const tournamentNoticeKinds = [
  'team-entered',
  'team-withdrew',
  'entry-accepted',
  'entry-rejected',
  'tournament-drawn',
  'draw-undone',
  'match-result',
  'next-match',
  'tournament-changed',
  'tournament-cancelled',
] as const;
