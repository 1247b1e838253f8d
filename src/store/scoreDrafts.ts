import {takesResult, type Match, type Side} from '@hitoase/contract/matches';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

export type TypedScore = Record<Side, string>;

export interface ScoreDraft {
  /** The version of the match that was on screen when typing began. */
  version: number;
  score: TypedScore;
  shootout: TypedScore | null;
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

export const typedScore = (
  home?: number | null,
  away?: number | null,
): TypedScore => ({
  home: String(home ?? 0),
  away: String(away ?? 0),
});

/** What typing starts from. */
export const draftOf = ({
  version,
  homeScore,
  awayScore,
  shootout,
}: Match): ScoreDraft => ({
  version,
  score: typedScore(homeScore, awayScore),
  shootout: shootout && typedScore(shootout.home, shootout.away),
});

const figures = ({score, shootout}: ScoreDraft): string =>
  JSON.stringify([score, score.home === score.away && shootout]);

/** The match's draft, unless it got through, as a save whose answer was lost does. */
export function unsavedScore(
  drafts: Drafts,
  match: Match,
): ScoreDraft | undefined {
  const draft = drafts[match.id];
  const waits =
    draft &&
    takesResult(match) &&
    (match.outcome !== 'played' || figures(draft) !== figures(draftOf(match)));
  return waits ? draft : undefined;
}
