import {randomUUID} from 'node:crypto';
import {withDraw} from '@hitoase/contract/competition/draw';
import {fitProblem} from '@hitoase/contract/competition/fit';
import {
  entrantsOf,
  type TournamentState,
} from '@hitoase/contract/tournamentState';
import isEqual from 'lodash/isEqual';
import {Refusal} from '../../../platform/refusal';
import {renameTeam, withEntries, type NamedTeam} from './entries';
import {assertNoProblem, assertTakingEntries} from './guards';

export function setSeeds(
  state: TournamentState,
  {teamIds}: {teamIds: string[]},
): TournamentState {
  assertTakingEntries(state);
  const accepted = entrantsOf(state).map(({teamId}) => teamId);
  if (!isEqual(teamIds.toSorted(), accepted.toSorted())) {
    throw new Refusal('seeds-mismatch', {field: 'teamIds'});
  }
  return {
    ...state,
    entries: state.entries.map(entry => ({
      ...entry,
      seed: teamIds.indexOf(entry.teamId) + 1 || null,
    })),
  };
}

export function draw(state: TournamentState): TournamentState {
  if (state.status !== 'entry') {
    return state;
  }
  const entrants = entrantsOf(state).length;
  if (entrants < 2) {
    throw new Refusal('too-few-teams');
  }
  assertNoProblem(fitProblem(state.rules, entrants));
  return withDraw(state, randomUUID);
}

/** Takes the entered teams as they are named today. Those that withdrew lose their entries. */
export function undoDraw(
  state: TournamentState,
  teams: NamedTeam[],
): TournamentState {
  if (state.status === 'entry') {
    return state;
  }
  if (state.matches.some(({enteredAt}) => enteredAt)) {
    throw new Refusal('draw-has-results');
  }
  const staying = state.entries
    .filter(({withdrawn}) => !withdrawn)
    .map(entry => ({...entry, nameRank: null}));
  return {
    ...teams.reduce(renameTeam, withEntries(state, staying)),
    status: 'entry',
    drawRevision: null,
    playoffsStarted: false,
    finishedEarly: false,
    tieOrders: [],
    timetable: null,
    championTeamId: null,
    placings: [],
    matches: [],
    standings: [],
  };
}
