// A tournament run through the pure transitions alone, with teams A, B, C…
import {nearestFit} from '@hitoase/contract/competition/fit';
import {formats, hasTable} from '@hitoase/contract/competition/formats';
import {allowsAnotherSet, setsWon} from '@hitoase/contract/competition/results';
import {DEFAULT_RULES, tiebreaks} from '@hitoase/contract/competition/rules';
import {playoffTies} from '@hitoase/contract/competition/ties';
import {teamsOf} from '@hitoase/contract/matches';
import {entryOfTeam} from '@hitoase/contract/tournamentState';
import fc from 'fast-check';
import omit from 'lodash/omit';
import {
  draw,
  undoDraw,
} from '../../server/src/features/tournaments/transitions/draw';
import * as entries from '../../server/src/features/tournaments/transitions/entries';
import {nextRevision} from '../../server/src/features/tournaments/transitions/nextRevision';
import * as results from '../../server/src/features/tournaments/transitions/results';
import * as stages from '../../server/src/features/tournaments/transitions/stages';
import {fillTimetable} from '../../server/src/features/tournaments/transitions/timetable';
import * as withdrawals from '../../server/src/features/tournaments/transitions/withdrawals';
import {Refusal} from '../../server/src/platform/refusal';

export const transitions = {
  ...entries,
  ...results,
  ...stages,
  ...withdrawals,
  fillTimetable,
};

export const START = '2027-03-01T01:00:00.000Z';
export const SIZES = Array.from({length: 31}, (_, index) => index + 2);
const NOW = new Date(START);

/** Takes a number of teams, or their names. Their ids are A, B, C… either way. */
export function drawn(format, field, rules = {}) {
  const ids = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZあいうえおか'];
  let state = {
    id: 't',
    format,
    rules: {...DEFAULT_RULES, ...rules},
    maxTeams: 32,
    status: 'entry',
    revision: 0,
    drawRevision: null,
    startsAt: START,
    endsAt: '2027-03-01T15:00:00.000Z',
    matchMinutes: null,
    timetable: null,
    playoffsStarted: false,
    finishedEarly: false,
    tieOrders: [],
    entries: [],
    matches: [],
  };
  for (const [index, id] of ids.slice(0, field.length ?? field).entries()) {
    state = entries.enter(state, {id, name: field[index] ?? id});
    const entryId = state.entries.at(-1).id;
    state = entries.decideEntry(state, {entryId, status: 'accepted'});
  }
  return nextRevision(state, draw(state));
}

/** Applies a transition as the server does. */
export const apply = (state, transition, input?) =>
  nextRevision(state, transition(state, input, NOW));

/** The last match that these two, given as "AB", are both in. */
export const between = ({matches}, pair) =>
  matches.findLast(match => [...pair].every(id => teamsOf(match).includes(id)));

export const withdrawn = (state, teamId, annul = false) =>
  nextRevision(
    state,
    withdrawals.withdraw(state, entryOfTeam(state, teamId), NOW, annul),
  );

/** Plays lines such as "A 2-1 B" and "A 21-9,21-15 B". */
export const play = (start, ...lines) =>
  lines.reduce((state, line) => {
    const [one, figures, other] = line.split(' ');
    const match = between(state, one + other);
    const sets = figures.split(',').map(set => {
      const pair = set.split('-').map(Number);
      const [home, away] = match.homeTeamId === one ? pair : pair.reverse();
      return {home, away};
    });
    const score =
      state.rules.scoring.kind === 'total'
        ? {homeScore: sets[0].home, awayScore: sets[0].away}
        : {sets};
    return apply(state, results.saveScore, {...match, ...score});
  }, start);

/** A valid result under any scoring, made from a few small numbers. */
export function scoreFor(state, match, numbers) {
  const sets = [];
  while (allowsAnotherSet(state.rules.scoring, sets)) {
    sets.push({home: 2 * numbers[sets.length % numbers.length], away: 3});
  }
  const [home, away] = sets[0] ? Object.values(setsWon(sets)) : numbers;
  const isLevel = home === away && !hasTable(state, match.stage);
  return {
    id: match.id,
    version: match.version,
    ...(sets[0] ? {sets} : {homeScore: home, awayScore: away}),
    ...(isLevel &&
      (home % 2
        ? {shootout: {home: home * 2, away: 3}}
        : {decider: {method: 'lot', winner: 'away'}})),
  };
}

const rules = fc.record(
  {
    groups: fc.oneof(
      fc.integer({min: 1, max: 4}),
      fc.integer({min: 1, max: 16}),
    ),
    legs: fc.constantFrom(1, 1, 2),
    matchesEach: fc.integer({min: 1, max: 4}),
    playoffs: fc.array(
      fc.record({
        format: fc.constantFrom('knockout', 'knockout', 'league'),
        size: fc.oneof(
          fc.integer({min: 2, max: 6}),
          fc.integer({min: 2, max: 16}),
        ),
      }),
      {minLength: 1, maxLength: 4},
    ),
    thirdPlace: fc.boolean(),
    consolation: fc.boolean(),
    scoring: fc.constantFrom(
      {kind: 'sets', bestOf: 3},
      {kind: 'rubbers', count: 3},
      {kind: 'rubbers', count: 4},
      {kind: 'total'},
    ),
    points: fc.constant({win: 2, draw: 1, loss: 1, forfeit: -1}),
    tiebreaks: fc.shuffledSubarray([...tiebreaks], {maxLength: 4}),
  },
  {requiredKeys: []},
);

/** A newly drawn tournament of 2 to 32 teams, with random rules that fit them. */
export const tournaments = fc
  .tuple(
    fc.constantFrom('knockout', 'league', 'league'),
    fc.oneof(fc.integer({min: 2, max: 8}), fc.integer({min: 2, max: 32})),
    rules,
  )
  .map(([format, size, chosen]) => {
    const used = omit({...chosen}, formats[format].unusedRules);
    return drawn(format, size, nearestFit({...DEFAULT_RULES, ...used}, size));
  });

const pickFrom = (list, pick) => list[pick % list.length] ?? {};
const playable = ({matches}) => matches.filter(match => teamsOf(match)[1]);
export const ready = state =>
  playable(state).filter(({status}) => status === 'scheduled');

/** Once the groups are over: orders one tie against the names, or starts the play-offs. */
export function towardsPlayoffs(state) {
  const teamIds = playoffTies(state)[0]?.map(({teamId}) => teamId);
  return teamIds
    ? stages.setTieOrder(state, {teamIds: teamIds.reverse()})
    : stages.startPlayoffs(state);
}

const steps = {
  next(state, _, numbers) {
    const [match] = ready(state);
    return match
      ? results.saveScore(state, scoreFor(state, match, numbers), NOW)
      : towardsPlayoffs(state);
  },
  any: (state, pick, numbers) =>
    results.saveScore(
      state,
      scoreFor(state, pickFrom(playable(state), pick), numbers),
      NOW,
    ),
  walkover(state, pick, [side]) {
    const match = pickFrom(playable(state), pick);
    const winnerTeamId = side % 2 ? match.homeTeamId : match.awayTeamId;
    return results.saveWalkover(state, {...match, winnerTeamId}, NOW);
  },
  clear: (state, pick) =>
    results.clearResult(
      state,
      pickFrom(
        state.matches.filter(({enteredAt}) => enteredAt),
        pick,
      ),
    ),
  withdraw: (state, pick, [annul]) => {
    const entry = pickFrom(state.entries, pick);
    return withdrawals.withdraw(
      state,
      entry,
      NOW,
      entry.withdrawn ? undefined : !annul,
    );
  },
  reinstate: (state, pick) =>
    withdrawals.reinstate(state, {entryId: pickFrom(state.entries, pick).id}),
  time: (state, pick) =>
    fillTimetable(
      state,
      {
        startsAt: START,
        matchMinutes: 10,
        courts: 1 + (pick % 8),
        referees: pick % 3 === 0,
      },
      NOW,
    ),
  pause: (state, pick) =>
    (pick % 4 ? stages.resume : stages.finishEarly)(state),
  redraw: state =>
    state.status === 'entry' ? draw(state) : undoDraw(state, []),
};

const step = fc.tuple(
  fc.oneof(fc.constant('next'), fc.constantFrom(...Object.keys(steps))),
  fc.nat(),
  fc.array(fc.nat(3), {minLength: 3, maxLength: 3}),
);

/** Every revision of a tournament in which random things happen. */
export const matchDays = fc
  .tuple(tournaments, fc.array(step, {maxLength: 60, size: 'max'}))
  .map(([first, happenings]) => {
    const states = [first];
    for (const [name, pick, numbers] of happenings) {
      const state = states.at(-1);
      const take = state.status === 'entry' ? steps.redraw : steps[name];
      try {
        states.push(nextRevision(state, take(state, pick, numbers)));
      } catch (error) {
        // An account can always be deleted, so no result may hold a withdrawal up.
        if (
          !(error instanceof Refusal) ||
          (name === 'withdraw' && error.code === 'next-match-done')
        ) {
          throw error;
        }
      }
    }
    return [...new Set(states)];
  });
