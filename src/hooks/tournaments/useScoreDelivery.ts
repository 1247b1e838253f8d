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
import {cachePoint, refetchTournament} from './tournamentCache';

/** Sending holds up the screen, so it lets the point be drawn first. */
const PAINT_FIRST_MS = 80;

function showRefusal(sent: Scoreboard, error: Error): void {
  const scoreboard = useScoreboards.getState()[sent.matchId];
  if (scoreboard?.id !== sent.id) {
    return;
  }
  if (hasCode(error, 'other-scoreboard', 'tick-behind')) {
    setScoreboard(scoreboard.matchId, {...scoreboard, displaced: true});
  } else {
    closeScoreboard(scoreboard);
    popToast(error.message, 'error');
  }
  void refetchTournament(scoreboard.tournamentId);
}

async function send(scoreboard: Scoreboard): Promise<void> {
  const {id, matchId, version, replaces, tick, sets, inSets} = scoreboard;
  try {
    cachePoint(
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
    showRefusal(scoreboard, error as Error);
  }
}

const deliver = (): void =>
  void drainQueue({
    name: 'scoreboards',
    first: () =>
      Object.values(useScoreboards.getState()).find(
        scoreboard =>
          scoreboard && isUnsent(scoreboard) && !scoreboard.displaced,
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
