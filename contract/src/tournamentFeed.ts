// How a viewer keeps a copy of a tournament in step with the server's events.
import sortBy from 'lodash/sortBy';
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

export interface TournamentServerEvents {
  'tournament:updated': (part: Part & TournamentDetails) => void;
  'match:updated': (part: Part & {matches: Match[]}) => void;
  'standings:updated': (part: Part & {standings: Standing[]}) => void;
}

export type FeedEvent = keyof TournamentServerEvents;
export type FeedPart = Part & TournamentChange;

/** The events heard so far of the latest change. */
export type Heard = Partial<Record<FeedEvent, TournamentChange>>;

/** Gathers a change's events, so that none of it shows until all of it can. */
export function gather(
  before: Heard,
  event: FeedEvent,
  {parts, ...part}: FeedPart,
): {heard: Heard; whole?: TournamentChange} {
  const sameChange = Object.values(before).every(
    ({fromRevision, revision}) =>
      fromRevision === part.fromRevision && revision === part.revision,
  );
  const heard: Heard = {...(sameChange && before), [event]: part};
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
  const byId = new Map([...kept, ...later.matches].map(one => [one.id, one]));
  const merged = [...byId.values()];
  return merged.length > kept.length
    ? sortBy(merged, 'stage', 'round', 'position')
    : merged;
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
