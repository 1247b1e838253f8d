// How a viewer keeps a copy of a tournament in step with the server's events.
import sortBy from 'lodash/sortBy';
import {withLive, type Point} from './liveScores';
import type {Match} from './matches';
import type {
  Revisions,
  Standing,
  TournamentChange,
  TournamentDetails,
  TournamentState,
} from './tournamentState';

interface Part extends Revisions {
  /** How many events make up this change. */
  parts: number;
}

export interface SwitchedLink {
  tournamentId: string;
  spectatorUrl: string | null;
}

export interface TournamentServerEvents {
  'tournament:updated': (part: Part & TournamentDetails) => void;
  'match:updated': (part: Part & {matches: Match[]}) => void;
  'standings:updated': (part: Part & {standings: Standing[]}) => void;
  'match:live': (point: Point) => void;
  'spectator-link:switched': (link: SwitchedLink) => void;
}

/** The events that carry a revision. */
export type FeedEvent = Extract<
  keyof TournamentServerEvents,
  `${string}:updated`
>;
export type FeedPart = Part & TournamentChange;

/** The events heard so far of the latest change. */
export type ReceivedParts = Partial<Record<FeedEvent, TournamentChange>>;

/** Gathers a change's events, so that none of it shows until all of it can. */
export function collectPart(
  before: ReceivedParts,
  event: FeedEvent,
  {parts, ...part}: FeedPart,
): {heard: ReceivedParts; whole?: TournamentChange} {
  const sameChange = Object.values(before).every(
    ({fromRevision, revision}) =>
      fromRevision === part.fromRevision && revision === part.revision,
  );
  const heard: ReceivedParts = {...(sameChange && before), [event]: part};
  const pieces = Object.values(heard);
  return pieces.length === parts
    ? {heard, whole: pieces.reduce((all, piece) => ({...all, ...piece}))}
    : {heard};
}

/** All the matches, given a later state that holds only the changed and new ones. */
export function mergeMatches(
  copy: TournamentState,
  later: TournamentState,
): Match[] {
  const kept = later.drawRevision === copy.drawRevision ? copy.matches : [];
  const byId = new Map(kept.map(match => [match.id, match]));
  for (const match of later.matches) {
    // A point doesn't raise the revision, so the cached match may have a newer score.
    byId.set(match.id, withLive(match, byId.get(match.id)?.live));
  }
  const merged = [...byId.values()];
  return merged.length > kept.length
    ? sortBy(merged, 'stage', 'round', 'position')
    : merged;
}

/** Leaves the copy as it is if the point is old, or another tournament's. */
export function applyPoint<Copy extends {matches: Match[]}>(
  copy: Copy,
  {matchId, live}: Pick<Point, 'matchId' | 'live'>,
): Copy {
  const was = copy.matches.find(({id}) => id === matchId);
  const match = was && withLive(was, live);
  return match && match !== was
    ? {...copy, matches: copy.matches.map(one => (one === was ? match : one))}
    : copy;
}

/** Leaves the copy as it is if the change is old, or lies beyond a gap. */
export function applyChange<Copy extends TournamentState>(
  copy: Copy,
  {tournamentId, fromRevision, matches = [], ...changed}: TournamentChange,
): Copy {
  if (
    tournamentId !== copy.id ||
    fromRevision > copy.revision ||
    changed.revision <= copy.revision
  ) {
    return copy;
  }
  const next = {...copy, ...changed};
  return {...next, matches: mergeMatches(copy, {...next, matches})};
}
