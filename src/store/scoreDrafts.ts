import {
  takesResult,
  teamsOf,
  type Decider,
  type Match,
  type Score,
  type Side,
} from '@hitoase/contract/matches';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import AsyncStorage from '@react-native-async-storage/async-storage';
import dropRightWhile from 'lodash/dropRightWhile';
import isEqual from 'lodash/isEqual';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {ZERO_SCORE, setScoreboard, type Scoreboard} from './scoreboards';

export type TypedScore = Record<Side, string>;

/** Drafts from version 1.0.0 have only `version`, `score` and `shootout`. */
export interface ScoreDraft {
  /** The version of the match that was on screen when typing began. */
  version: number;
  score: TypedScore;
  shootout: TypedScore | null;
  sets?: TypedScore[];
  /** Partial, because the user picks the method before the winner. */
  decider?: Pick<Decider, 'method'> & Partial<Decider>;
  tournamentId?: string;
  teamIds?: string[];
}

type Drafts = Record<string, ScoreDraft | undefined>;

/** Scores typed and not yet saved, by match. They outlast a restart. */
export const useScoreDrafts = create(
  persist<Drafts>(() => ({}), {
    name: 'score-drafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const setScoreDraft = (matchId: string, draft?: ScoreDraft): void =>
  void useScoreDrafts.setState({[matchId]: draft});

export const typedScore = ({home, away}: Score): TypedScore => ({
  home: String(home),
  away: String(away),
});

/** The score form's first values: the match's saved result, or 0–0. */
export const draftOf = (match: Match): ScoreDraft => ({
  version: match.version,
  score: typedScore({home: match.homeScore ?? 0, away: match.awayScore ?? 0}),
  shootout: match.shootout && typedScore(match.shootout),
  sets: match.sets?.map(typedScore),
  decider: match.decider ?? undefined,
  tournamentId: match.tournamentId,
  teamIds: teamsOf(match),
});

/** A score in play as it would be typed. A set with no point yet is left out. */
export const typedCount = (
  sets: Score[],
  inSets: boolean,
): Pick<ScoreDraft, 'score' | 'sets'> => ({
  score: typedScore(sets[0] ?? ZERO_SCORE),
  sets: inSets ? dropRightWhile(sets, ZERO_SCORE).map(typedScore) : undefined,
});

export function keepAsDraft(scoreboard: Scoreboard): void {
  const {matchId, tournamentId, version, teamIds, sets, inSets} = scoreboard;
  const count = typedCount(sets, inSets);
  setScoreDraft(matchId, {
    ...count,
    tournamentId,
    version,
    teamIds,
    shootout: null,
  });
}

/** Keeps its count as an unsaved score, which the tournament's screen names. */
export function closeScoreboard(scoreboard: Scoreboard): void {
  keepAsDraft(scoreboard);
  setScoreboard(scoreboard.matchId);
}

/** Undoes `keepAsDraft` when the count goes on, unless the draft was changed by hand. */
export function dropDraftOf({matchId, sets, inSets}: Scoreboard): void {
  const draft = useScoreDrafts.getState()[matchId];
  if (
    isEqual({score: draft?.score, sets: draft?.sets}, typedCount(sets, inSets))
  ) {
    setScoreDraft(matchId);
  }
}

const figures = ({score, sets, shootout, decider}: ScoreDraft): unknown[] => [
  sets ?? score,
  (sets || score.home === score.away) && [shootout, decider],
];

const belongsTo = ({teamIds}: ScoreDraft, match?: Match): boolean =>
  match !== undefined &&
  takesResult(match) &&
  (!teamIds || isEqual(teamIds, teamsOf(match)));

/** Whether the match already has this score, as after a save whose answer was lost. */
export const isSaved = (draft: ScoreDraft, match?: Match): boolean =>
  match?.outcome === 'played' &&
  belongsTo(draft, match) &&
  isEqual(figures(draft), figures(draftOf(match)));

export function unsavedScore(
  drafts: Drafts,
  match: Match,
): ScoreDraft | undefined {
  const draft = drafts[match.id];
  return draft && belongsTo(draft, match) && !isSaved(draft, match)
    ? draft
    : undefined;
}

/** The drafts whose match has other teams by now, or won't be played. */
export const strandedScores = (
  drafts: Drafts,
  {id, matches}: TournamentState,
): Array<ScoreDraft & {matchId: string}> =>
  Object.entries(drafts).flatMap(([matchId, draft]) =>
    draft?.tournamentId === id &&
    !belongsTo(
      draft,
      matches.find(match => match.id === matchId),
    )
      ? {...draft, matchId}
      : [],
  );
