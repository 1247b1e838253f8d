import type {Match} from '@hitoase/contract/matches';
import type {Tournament} from '@hitoase/contract/tournamentState';
import {createContext, useContext} from 'react';
import type {TournamentView} from '../../../../translations/tournament/view';

/** The tournament on screen, as every part of the screen needs it. */
export interface Board {
  tournament: Tournament;
  view: TournamentView;
  /** The user organises it, and it is not cancelled. */
  inCharge: boolean;
  /** The user is its organiser or a scorekeeper, and it is not cancelled. */
  canScore: boolean;
  isMine: (teamId: string | null) => boolean;
  openMatch: (match: Match) => void;
  openEntrant: (teamId: string) => void;
  refetch: () => Promise<unknown>;
}

export const BoardContext = createContext<Board | null>(null);

/** The cast is safe: every part of the screen is rendered inside this context. */
export const useBoard = (): Board => useContext(BoardContext) as Board;
