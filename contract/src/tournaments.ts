import {z} from 'zod';
import {ENTRANTS_MAX, ruleChanges} from './competition/rules';
import {eventFields, tournamentFormats} from './events';
import {
  byId,
  id,
  instant,
  listOf,
  optionalNumber,
  retryFields,
  timeCursor,
  wholeNumber,
} from './fields';
import {atJapanTime, japanDay, shiftDay} from './japanTime';
import {liveFields, type Point} from './liveScores';
import {
  scoreFields,
  seenMatch,
  walkoverFields,
  type MatchChange,
} from './matches';
import {guestName} from './nameList';
import {region} from './regions';
import {returns, type Page, type Returns, type Route} from './route';
import {sport} from './sports';
import {delayFields, moveFields, timetableFields} from './timetable';
import type {
  LiveTournament,
  TeamEntry,
  TeamTournament,
  Tournament,
  TournamentChange,
  TournamentDetails,
} from './tournamentState';

/** When a tournament ends unless its organiser says otherwise. */
export const endOfStartDay = (startsAt: string): string =>
  atJapanTime(shiftDay(japanDay(startsAt), 1)).toISOString();

/** Null if the organiser named no end. */
export const chosenEnd = ({
  startsAt,
  endsAt,
}: Pick<TournamentDetails, 'startsAt' | 'endsAt'>): string | null =>
  endsAt === endOfStartDay(startsAt) ? null : endsAt;

const event = eventFields.shape;

const tournamentFields = z.object({
  name: event.title,
  sport,
  format: z.enum(tournamentFormats),
  rules: ruleChanges.optional(),
  maxTeams: wholeNumber(2, ENTRANTS_MAX),
  startsAt: instant,
  endsAt: instant.nullish(),
  entriesCloseAt: instant.nullish(),
  venue: event.venueName,
  lat: event.lat,
  lng: event.lng,
  region,
  feeYen: optionalNumber(event.feeYen),
  description: event.description.optional(),
  genderCondition: event.genderCondition.optional(),
  levelNote: event.levelNote,
  photoIds: event.photoIds,
});
export type TournamentFields = z.output<typeof tournamentFields>;

const byEntry = byId.extend({entryId: id});
const teamOrder = byId.extend({teamIds: listOf(id, ENTRANTS_MAX)});

/** Each write answers with its change, so that the sender sees it without a socket. */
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
  addGuests: write(
    'post',
    '/tournaments/:id/guests',
    byId.extend({
      names: listOf(guestName, 200).refine(({length}) => length, 'required'),
    }),
  ),
  renameGuest: write(
    'patch',
    '/tournaments/:id/guests/:entryId',
    byEntry.extend({name: guestName}),
  ),
  withdraw: write(
    'put',
    '/tournaments/:id/entries/:entryId/withdrawal',
    byEntry.extend({annul: z.boolean().optional()}),
  ),
  reinstate: write(
    'delete',
    '/tournaments/:id/entries/:entryId/withdrawal',
    byEntry,
  ),
  setSeeds: write('put', '/tournaments/:id/seeds', teamOrder),
  draw: write('post', '/tournaments/:id/fixtures', byId),
  undoDraw: write('delete', '/tournaments/:id/fixtures', byId),
  setTieOrder: write('put', '/tournaments/:id/tie-order', teamOrder),
  startPlayoffs: write('post', '/tournaments/:id/playoffs', byId),
  finishEarly: write('post', '/tournaments/:id/finish', byId),
  resume: write('delete', '/tournaments/:id/finish', byId),
  fillTimetable: write(
    'put',
    '/tournaments/:id/timetable',
    timetableFields.extend({id}),
  ),
  saveScore: write('put', '/matches/:id/result', scoreFields),
  saveWalkover: write('put', '/matches/:id/walkover', walkoverFields),
  clearResult: write('delete', '/matches/:id/result', seenMatch),
  delay: write('put', '/matches/:id/delay', delayFields),
  dropLive: write('delete', '/matches/:id/live', seenMatch),
  moveMatch: write('put', '/matches/:id/slot', moveFields),
};

export const tournamentRoutes = {
  ...tournamentWrites,
  create: {
    method: 'post',
    path: '/tournaments',
    status: 201,
    input: tournamentFields.extend(retryFields),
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
    output: returns<Page<LiveTournament>>(),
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
  scorePoint: {
    method: 'put',
    path: '/matches/:id/live',
    input: liveFields,
    output: returns<Point>(),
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

export const tournamentNotificationKinds = [
  'team-entered',
  'team-withdrew',
  'team-withdrawn',
  'team-reinstated',
  'entry-accepted',
  'entry-rejected',
  'tournament-drawn',
  'draw-undone',
  'match-result',
  'next-match',
  'tournament-changed',
  'tournament-cancelled',
  'tournament-stopped',
  'scorekeeper-joined',
] as const;
