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
  /** The same, or the user is one of its scorekeepers. */
  canScore: boolean;
  isMine: (teamId: string | null) => boolean;
  openMatch: (match: Match) => void;
  openEntrant: (teamId: string) => void;
  refetch: () => Promise<unknown>;
}

export const BoardContext = createContext<Board | null>(null);

/** Only for the parts of the screen, which are always inside its context. */
export const useBoard = (): Board => useContext(BoardContext) as Board;
