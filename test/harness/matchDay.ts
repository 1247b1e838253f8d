// A tournament run through the pure rules alone, with teams A, B, C…
import {teamsOf} from '@hitoase/contract/matches';
import fc from 'fast-check';
import {draw, undoDraw} from '../../server/src/features/tournaments/rules/draw';
import * as entries from '../../server/src/features/tournaments/rules/entries';
import * as results from '../../server/src/features/tournaments/rules/results';
import {nextRevision} from '../../server/src/features/tournaments/rules/settle';
import {fillTimetable} from '../../server/src/features/tournaments/rules/timetable';
import {Refusal} from '../../server/src/platform/refusal';

export const START = '2027-03-01T01:00:00.000Z';
export const SIZES = Array.from({length: 31}, (_, index) => index + 2);
const NOW = new Date(START);

export function drawn(format, size) {
  let state = {
    id: 't',
    format,
    maxTeams: 32,
    status: 'entry',
    revision: 0,
    drawRevision: null,
    matchMinutes: null,
    entries: [],
  };
  for (const name of 'ABCDEFGHIJKLMNOPQRSTUVWXYZあいうえおか'.slice(0, size)) {
    state = entries.enter(state, {id: name, name});
    const entryId = state.entries.at(-1).id;
    state = entries.decideEntry(state, {entryId, status: 'accepted'});
  }
  return nextRevision(state, draw(state));
}

/** Applies a rule as the server does. */
export const apply = (state, rule, input) =>
  nextRevision(state, rule(state, input, NOW));

const pickFrom = (list, pick) => list[pick % list.length] ?? {};
const playable = ({matches}, pick) =>
  pickFrom(
    matches.filter(match => teamsOf(match).length === 2),
    pick,
  );
const scored = (match, [homeScore, awayScore], {format}) => ({
  ...match,
  homeScore,
  awayScore,
  shootout:
    format === 'knockout' && homeScore === awayScore
      ? {home: homeScore * 2, away: 3}
      : null,
});

const steps = {
  next: (state, _, goals) => [
    results.saveScore,
    scored(
      state.matches.find(({status}) => status === 'scheduled'),
      goals,
      state,
    ),
  ],
  any: (state, pick, goals) => [
    results.saveScore,
    scored(playable(state, pick), goals, state),
  ],
  walkover: (state, pick, [side]) => {
    const match = playable(state, pick);
    const winnerTeamId = side % 2 ? match.homeTeamId : match.awayTeamId;
    return [results.saveWalkover, {...match, winnerTeamId}];
  },
  clear: ({matches}, pick) => [
    results.clearResult,
    pickFrom(
      matches.filter(({enteredAt}) => enteredAt),
      pick,
    ),
  ],
  withdraw: (state, pick) => [entries.withdraw, pickFrom(state.entries, pick)],
  reinstate: (state, pick) => [
    entries.reinstate,
    {entryId: pickFrom(state.entries, pick).id},
  ],
  time: (_, pick) => [
    fillTimetable,
    {startsAt: START, matchMinutes: 10, courts: 8 + (pick % 8)},
  ],
  redraw: ({status}) => [status === 'entry' ? draw : undoDraw],
};

const goal = fc.nat(3);
const step = fc.tuple(
  fc.constantFrom('next', 'next', 'next', ...Object.keys(steps)),
  fc.nat(),
  fc.tuple(goal, goal),
);

/** Every revision of a tournament in which random things happen. */
export const matchDays = fc
  .tuple(
    fc.constantFrom('knockout', 'league'),
    fc.oneof(fc.integer({min: 2, max: 8}), fc.integer({min: 2, max: 32})),
    fc.array(step, {maxLength: 50, size: 'max'}),
  )
  .map(([format, size, happenings]) => {
    const states = [drawn(format, size)];
    for (const [name, pick, goals] of happenings) {
      const state = states.at(-1);
      try {
        states.push(apply(state, ...steps[name](state, pick, goals)));
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
      }
    }
    return [...new Set(states)];
  });
