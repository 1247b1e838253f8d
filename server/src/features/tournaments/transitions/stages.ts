// How the organiser closes a stage: ordering ties, starting the play-offs, finishing early.
import {hasTable} from '@hitoase/contract/competition/formats';
import {groupsAreDone} from '@hitoase/contract/competition/recompute';
import {playoffTies} from '@hitoase/contract/competition/ties';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import countBy from 'lodash/countBy';
import {teamName} from '../../../../../translations/tournament/scores';
import {Refusal} from '../../../platform/refusal';
import {assertRunning} from './guards';

const TIE_ORDERS_KEPT = 64;

export function setTieOrder(
  state: TournamentState,
  {teamIds}: {teamIds: string[]},
): TournamentState {
  if (state.status === 'entry') {
    throw new Refusal('not-running');
  }
  // The order applies to the latest table that has all of these entrants.
  const rows = state.standings.filter(
    ({teamId, stage, played}) =>
      teamIds.includes(teamId) && hasTable(state, stage) && (played || !stage),
  );
  const counts = countBy(rows, 'stage');
  const row = rows.findLast(({stage}) => counts[stage] === teamIds.length);
  if (!row || teamIds.length < 2) {
    throw new Refusal('tie-order-mismatch', {field: 'teamIds'});
  }
  const others = state.tieOrders.filter(
    order =>
      order.stage !== row.stage ||
      order.teamIds.some(teamId => !teamIds.includes(teamId)),
  );
  const tieOrders = [{stage: row.stage, teamIds}, ...others];
  return {...state, tieOrders: tieOrders.slice(0, TIE_ORDERS_KEPT)};
}

export function startPlayoffs(state: TournamentState): TournamentState {
  if (state.playoffsStarted) {
    return state;
  }
  if (state.rules.playoffs.length === 0) {
    throw new Refusal('no-playoffs');
  }
  assertRunning(state);
  if (!groupsAreDone(state)) {
    throw new Refusal('groups-not-done');
  }
  const [tie] = playoffTies(state);
  if (tie) {
    const teams = tie.map(({teamId}) => teamName(state, teamId)).join(', ');
    throw new Refusal('tie-undecided', {words: {teams}});
  }
  return {...state, playoffsStarted: true};
}

export function finishEarly(state: TournamentState): TournamentState {
  if (!state.finishedEarly) {
    assertRunning(state);
  }
  return {...state, finishedEarly: true};
}

export const resume = (state: TournamentState): TournamentState => ({
  ...state,
  finishedEarly: false,
});
