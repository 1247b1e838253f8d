import type {LiveScore} from '@hitoase/contract/matches';
import {create} from 'zustand';

/** The latest score heard of each match, so that a slow answer can't turn it back. */
export const useHeardScores = create<Record<string, LiveScore | null>>(
  () => ({}),
);
