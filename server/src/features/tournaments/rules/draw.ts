import {randomUUID} from 'node:crypto';
import {teamsOf, type Match} from '@hitoase/contract/matches';
import type {TournamentState} from '@hitoase/contract/tournaments';
import {Refusal} from '../../../platform/refusal';
import {acceptedOf, withEntries} from './entries';
import {NO_RESULT, unplayed} from './outcomes';
import {knockoutPairings, leaguePairings} from './pairings';

const pairings = {knockout: knockoutPairings, league: leaguePairings};

function fixturesOf({id, format}: TournamentState, seeded: string[]): Match[] {
  let numbered = 0;
  return pairings[format](seeded).map(pairing => {
    const isBye = teamsOf(pairing).length === 1;
    return {
      id: randomUUID(),
      tournamentId: id,
      number: isBye ? null : ++numbered,
      ...pairing,
      ...(isBye ? unplayed('bye', pairing.homeTeamId) : NO_RESULT),
      enteredAt: null,
      startsAt: null,
      court: null,
      version: 0,
    };
  });
}

export function draw(state: TournamentState): TournamentState {
  if (state.status !== 'entry') {
    return state;
  }
  const seeded = acceptedOf(state).map(({teamId}) => teamId);
  if (seeded.length < 2) {
    throw new Refusal('too-few-teams');
  }
  return {
    ...state,
    status: 'running',
    drawRevision: state.revision + 1,
    matches: fixturesOf(state, seeded),
    entries: state.entries.map(entry =>
      entry.status === 'pending' ? {...entry, status: 'rejected'} : entry,
    ),
  };
}

export function undoDraw(state: TournamentState): TournamentState {
  if (state.status === 'entry') {
    return state;
  }
  if (state.matches.some(({enteredAt}) => enteredAt)) {
    throw new Refusal('draw-has-results');
  }
  const staying = state.entries.filter(({withdrawn}) => !withdrawn);
  return {
    ...withEntries(state, staying),
    status: 'entry',
    drawRevision: null,
    championTeamId: null,
    matches: [],
    standings: [],
  };
}
