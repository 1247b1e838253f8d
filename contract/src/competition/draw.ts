import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {leadsTo, type Fixture, type Match, type Source} from '../matches';
import {entrantsOf, type TournamentState} from '../tournamentState';
import type {NewId} from './format';
import {formatOf, formats} from './formats';
import {firstMatchLosers} from './knockout';
import {seedPlayoff} from './playoffs';
import {NO_RESULT, unplayed} from './results';
import {DEFAULT_RULES, type Plan} from './rules';

function fixturesByStage(
  plan: Plan,
  entrants: number,
  newId: NewId,
): Fixture[][] {
  const {playoffs, consolation, thirdPlace} = plan.rules;
  const seeds = range(1, entrants + 1).map((seed): Source => ({
    kind: 'seed',
    seed,
  }));
  const first = formats[plan.format].pair(seeds, plan.rules, newId);
  const later = consolation
    ? [firstMatchLosers(first)]
    : playoffs.map((_, index) => seedPlayoff(plan, entrants, index + 1));
  const laterRules = {...DEFAULT_RULES, thirdPlace: thirdPlace && !consolation};
  // With four entrants, the consolation match would repeat the third-place match.
  const repeatsThirdPlace = consolation && thirdPlace && entrants === 4;
  return [
    first,
    ...later
      .filter(sources => sources.length > 1 && !repeatsThirdPlace)
      .map((sources, index) =>
        formats[formatOf(plan, index + 1)].pair(sources, laterRules, newId),
      ),
  ];
}

/** The rounds of all stages in turn. Within one, lower stages and third place go before the final. */
export function playingRounds(matches: Match[]): Match[][] {
  const later = matches.filter(({stage, round}) => stage > 0 && round === 1);
  const feeding = matches.filter(
    match => !match.stage && later.some(one => leadsTo(matches, match, one)),
  );
  const laterStart = Math.max(0, ...feeding.map(({round}) => round));
  const ordered = sortBy(
    matches,
    ({stage}) => -stage,
    ({homeSource}) => homeSource?.kind !== 'loser',
  );
  return Object.values(
    groupBy(ordered, ({stage, round}) =>
      stage > 0 ? laterStart + round : round,
    ),
  );
}

/** Every match of a plan, with its sources. `recompute` fills in the teams. */
export function drawMatches(
  plan: Plan & {id: string},
  entrants: number,
  newId: NewId,
): Match[] {
  const matches = fixturesByStage(plan, entrants, newId).flatMap(
    (fixtures, stage) =>
      fixtures.map((fixture): Match => ({
        ...fixture,
        ...(fixture.awaySource ? NO_RESULT : unplayed('bye')),
        tournamentId: plan.id,
        stage,
        number: null,
        homeTeamId: null,
        awayTeamId: null,
        annulled: false,
        enteredAt: null,
        startsAt: null,
        court: null,
        refereeTeamId: null,
        version: 0,
        live: null,
      })),
  );
  playingRounds(matches)
    .flat()
    .filter(({awaySource}) => awaySource)
    .forEach((match, index) => (match.number = index + 1));
  return matches;
}

const japanese = new Intl.Collator('ja');

/** Applies the draw. `recompute` then fills in the teams and the standings. */
export function withDraw(
  state: TournamentState,
  newId: NewId,
): TournamentState {
  const byName = entrantsOf(state).sort((a, b) =>
    japanese.compare(a.teamName, b.teamName),
  );
  return {
    ...state,
    status: 'running',
    drawRevision: state.revision + 1,
    matches: drawMatches(state, byName.length, newId),
    entries: state.entries.map(entry =>
      entry.status === 'pending'
        ? {...entry, status: 'rejected', missedDraw: true}
        : {...entry, nameRank: entry.seed && byName.indexOf(entry) + 1},
    ),
  };
}
