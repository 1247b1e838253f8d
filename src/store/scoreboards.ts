import {SCORE_MAX, type Score, type Side} from '@hitoase/contract/matches';
import AsyncStorage from '@react-native-async-storage/async-storage';
import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

/** A match that this phone is scoring. */
export interface Scoreboard {
  id: number;
  /** The scoreboard from which this one took over. */
  replaces: number | null;
  tournamentId: string;
  matchId: string;
  version: number;
  teamIds: string[];
  inSets: boolean;
  /** A match that isn't played in sets has its whole score as the only set. */
  sets: Score[];
  /** What Undo goes back to, latest last. */
  earlier: Score[][];
  tick: number;
  /** The last tick that the server has taken. */
  sentTick: number;
  endsSwapped: boolean;
  /** The server said that another phone has the match. */
  displaced: boolean;
}

export const ZERO_SCORE: Score = {home: 0, away: 0};
const UNDO_STEPS = 50;
const SCOREBOARDS_KEPT = 8;

/** By match. They outlast a restart. */
export const useScoreboards = create(
  persist<Record<string, Scoreboard | undefined>>(() => ({}), {
    name: 'scoreboards',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const setScoreboard = (matchId: string, scoreboard?: Scoreboard): void =>
  void useScoreboards.setState({[matchId]: scoreboard});

export function changeScoreboard(
  matchId: string,
  change: (scoreboard: Scoreboard) => Partial<Scoreboard>,
): void {
  const scoreboard = useScoreboards.getState()[matchId];
  setScoreboard(matchId, scoreboard && {...scoreboard, ...change(scoreboard)});
}

export const isUnsent = ({tick, sentTick}: Scoreboard): boolean =>
  tick > sentTick;

/** Also drops the oldest sent scoreboards, which pile up when others finish the matches. */
export function addScoreboard(added: Scoreboard): void {
  const kept = compact(Object.values(useScoreboards.getState())).filter(
    (scoreboard, index, {length}) =>
      isUnsent(scoreboard) || length - index < SCOREBOARDS_KEPT,
  );
  useScoreboards.setState(keyBy([...kept, added], 'matchId'), true);
}

const changeSets = (
  matchId: string,
  change: (sets: Score[]) => Score[],
): void =>
  changeScoreboard(matchId, ({sets, earlier, tick}) => ({
    sets: change(sets),
    earlier: [...earlier, sets].slice(-UNDO_STEPS),
    tick: tick + 1,
  }));

export const addPoints = (matchId: string, side: Side, points: number): void =>
  changeSets(matchId, sets => {
    const set = sets.at(-1) ?? ZERO_SCORE;
    const score = clamp(set[side] + points, 0, SCORE_MAX);
    return [...sets.slice(0, -1), {...set, [side]: score}];
  });

export const startNextSet = (matchId: string): void =>
  changeSets(matchId, sets => [...sets, ZERO_SCORE]);

export const undo = (matchId: string): void =>
  changeScoreboard(matchId, ({sets, earlier, tick}) => ({
    sets: earlier.at(-1) ?? sets,
    earlier: earlier.slice(0, -1),
    tick: tick + 1,
  }));

export const swapEnds = (matchId: string): void =>
  changeScoreboard(matchId, ({endsSwapped}) => ({endsSwapped: !endsSwapped}));
