import max from 'lodash/max';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import type {Rules, Tiebreak} from './competition/rules';
import type {GenderCondition, TournamentFormat} from './events';
import type {Image} from './images';
import {feederOf, sides, type Match} from './matches';
import type {Person} from './people';
import type {Coordinates, Region} from './regions';
import type {Sport} from './sports';
import type {Timetable} from './timetable';

export interface TeamEntry {
  id: string;
  tournamentId: string;
  teamId: string;
  /** Unique in the tournament. A team's stays as it was at the draw. */
  teamName: string;
  /** A guest is only a name that the organiser typed. Its `teamId` belongs to no team. */
  guest: boolean;
  status: 'pending' | 'accepted' | 'rejected';
  /**
   * It was rejected for being still pending at the draw. It can enter again if
   * the draw is undone.
   */
  missedDraw: boolean;
  /** From 1, among the accepted. */
  seed: number | null;
  /** Where its name stood in Japanese order at the draw: the last tie-break. */
  nameRank: number | null;
  /** It left after the draw. */
  withdrawn: boolean;
  withdrawnAt: string | null;
  /** It withdrew after the play-offs started, so its group's table is unchanged. */
  withdrawnInPlayoffs: boolean;
  /** Its matches in the league that it withdrew from no longer count. */
  annulled: boolean;
}

export interface Standing {
  teamId: string;
  stage: number;
  group: number | null;
  /** In a knockout, shared by a round's losers, and null while still in. */
  rank: number | null;
  played: number;
  won: number;
  drawn: number;
  lost: number;
  /** Goals, or the points over all sets. */
  goalsFor: number;
  goalsAgainst: number;
  setsFor: number;
  setsAgainst: number;
  points: number;
  /** What puts it above the next row, if the two are level on points. */
  aheadOn: Tiebreak | 'organiser' | 'name' | null;
  /** Only its name separates it from a neighbour in the table. */
  byName: boolean;
}

export interface Placing {
  teamId: string;
  rank: number;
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

/** The ids let the app find its cached copies when a moderator hides the tournament. */
export interface ListedTournament extends TournamentSummary {
  eventId: string;
  organiserId: string | null;
}

/** All that a card under "Live now" shows of the play, in the caller's language. */
export interface LiveCard {
  revision: number;
  progress: {stage: string; played: string; share: number};
  inPlayCount: number;
  /** The first match in play, or else the latest result, or else the first match. */
  featured: {match: Match; home: string; away: string} | null;
}

export interface LiveTournament extends ListedTournament, LiveCard {}

export interface TeamTournament extends ListedTournament {
  entryStatus: 'pending' | 'accepted';
  isChampion: boolean;
}

export interface TournamentDetails extends TournamentSummary, Coordinates {
  eventId: string;
  maxTeams: number;
  endsAt: string;
  entriesCloseAt: string | null;
  region: Region;
  /** Null if the organiser gave none. */
  feeYen: number | null;
  description: string;
  genderCondition: GenderCondition;
  levelNote: string | null;
  rules: Rules;
  matchMinutes: number | null;
  timetable: Timetable | null;
  /** With one round a week, when each day's first match starts. */
  matchDays: string[] | null;
  /** The revision that made the current fixtures. */
  drawRevision: number | null;
  playoffsStarted: boolean;
  finishedEarly: boolean;
  /** The organiser's orders among tied entrants, latest first. */
  tieOrders: Array<{stage: number; teamIds: string[]}>;
  championTeamId: string | null;
  /** The final order. Empty until the tournament has finished. */
  placings: Placing[];
  /** In order of entry. */
  entries: TeamEntry[];
}

/** All that is the same for every viewer. */
export interface TournamentState extends TournamentDetails {
  revision: number;
  /** By stage, round and position. */
  matches: Match[];
  /** By stage and group, and in order within each. */
  standings: Standing[];
}

/** What differs from viewer to viewer, and so is never pushed to a room. */
export interface TournamentExtras {
  organiserId: string | null;
  organiser: Person | null;
  /** The viewer is its organiser or one of its scorekeepers. */
  canScore: boolean;
  /** A moderator hid it, so only its organiser sees it. */
  hidden: boolean;
  /** For `sharePath`. */
  shareKey: string;
  photos: Image[];
  teamPhotos: Record<string, Image | null>;
  /** For the organiser, who can write to them. */
  teamOwnerIds: Record<string, string | null> | null;
  /** Null while the link is off. */
  spectatorUrl: string | null;
}

export interface Tournament extends TournamentState, TournamentExtras {}

export interface Revisions {
  tournamentId: string;
  fromRevision: number;
  revision: number;
}

/** What differs between two revisions. `matches` holds only the changed ones. */
export type TournamentChange = Revisions & Partial<TournamentState>;

type WithEntries = Pick<TournamentDetails, 'entries'>;

/** The accepted entries, by seed. */
export const entrantsOf = ({entries}: WithEntries): TeamEntry[] =>
  sortBy(
    entries.filter(({status}) => status === 'accepted'),
    'seed',
  );

export const entryOfTeam = (
  {entries}: WithEntries,
  teamId: string | null,
): TeamEntry | undefined => entries.find(entry => entry.teamId === teamId);

export const hasLeftStage = (
  entry: TeamEntry | undefined,
  stage: number,
): boolean =>
  entry !== undefined &&
  entry.withdrawn &&
  (stage > 0 || !entry.withdrawnInPlayoffs);

/** Newest first. A withdrawal's walkover dates from when it became certain. */
export function latestResults(state: TournamentState): Match[] {
  const decidedAt = (match: Match): string =>
    match.enteredAt ??
    max(
      sides.flatMap(side => [
        entryOfTeam(state, match[`${side}TeamId`])?.withdrawnAt,
        feederOf(state.matches, match, side)?.enteredAt,
      ]),
    ) ??
    '';
  const results = state.matches.filter(
    ({enteredAt, outcome}) => enteredAt || outcome === 'withdrawal',
  );
  return orderBy(results, decidedAt, 'desc');
}
