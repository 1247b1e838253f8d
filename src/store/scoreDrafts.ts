import type {Side} from '@hitoase/contract/matches';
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

/** Scores typed and not yet saved, by match. They outlast a restart. */
export const useScoreDrafts = create(
  persist<Record<string, ScoreDraft | undefined>>(() => ({}), {
    name: 'score-drafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const setScoreDraft = (matchId: string, draft?: ScoreDraft): void =>
  void useScoreDrafts.setState({[matchId]: draft});
