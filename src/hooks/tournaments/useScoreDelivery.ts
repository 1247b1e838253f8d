import debounce from 'lodash/debounce';
import {useEffect} from 'react';
import {hasCode} from '../../services/apiError';
import {drainQueue, isWorthRetrying} from '../../services/drainQueue';
import {tournamentsApi} from '../../services/tournamentsApi';
import {
  changeScoreboard,
  isUnsent,
  setScoreboard,
  useScoreboards,
  type Scoreboard,
} from '../../store/scoreboards';
import {closeScoreboard} from '../../store/scoreDrafts';
import {popToast} from '../../utils/toast';
import {useServerEvent} from '../live/useServerEvent';
import {keepPoint, refetchTournament} from './tournamentCache';

/** Sending holds up the screen, so it lets the point be drawn first. */
const PAINT_FIRST_MS = 80;

function showRefusal(sent: Scoreboard, error: Error): void {
  const board = useScoreboards.getState()[sent.matchId];
  if (board?.id !== sent.id) {
    return;
  }
  if (hasCode(error, 'other-scoreboard', 'tick-behind')) {
    setScoreboard(board.matchId, {...board, displaced: true});
  } else {
    closeScoreboard(board);
    popToast(error.message, 'error');
  }
  void refetchTournament(board.tournamentId);
}

async function send(board: Scoreboard): Promise<void> {
  const {id, matchId, version, replaces, tick, sets, inSets} = board;
  try {
    keepPoint(
      await tournamentsApi.scorePoint({
        id: matchId,
        version,
        tick,
        scoreboardId: id,
        replaces,
        ...(inSets
          ? {sets}
          : {homeScore: sets[0]?.home, awayScore: sets[0]?.away}),
      }),
    );
    changeScoreboard(matchId, now => (now.id === id ? {sentTick: tick} : {}));
  } catch (error) {
    if (isWorthRetrying(error)) {
      throw error;
    }
    showRefusal(board, error as Error);
  }
}

const deliver = (): void =>
  void drainQueue({
    name: 'scoreboards',
    first: () =>
      Object.values(useScoreboards.getState()).find(
        board => board && isUnsent(board) && !board.displaced,
      ),
    send,
  });

/** Sends each scoreboard's latest score as soon as it can, whatever screen is open. */
export function useScoreDelivery(): void {
  useServerEvent('connect', deliver);
  useEffect(
    () => useScoreboards.subscribe(debounce(deliver, PAINT_FIRST_MS)),
    [],
  );
}
