import {inJapan, japanDay} from '@hitoase/contract/japanTime';
import {leadsTo, teamsOf, upcomingMatches} from '@hitoase/contract/matches';
import {timetableFields} from '@hitoase/contract/timetable';
import {entryOfTeam} from '@hitoase/contract/tournamentState';
import fc from 'fast-check';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import {
  apply,
  between,
  drawn,
  matchDays,
  play,
  START,
  transitions,
  withdrawn,
} from '../../../../../test/harness/matchDay';
import {edit} from '../transitions/details';
import {delay, fillTimetable, moveMatch} from '../transitions/timetable';

const timed = (state, courts, more = {}) =>
  apply(
    state,
    fillTimetable,
    timetableFields.parse({startsAt: START, matchMinutes: 20, courts, ...more}),
  );

const wavesOf = ({matches}) =>
  Object.values(groupBy(upcomingMatches(matches), 'startsAt'));
const clockOf = state =>
  wavesOf(state)
    .map(([{startsAt}]) => inJapan(startsAt).toISOString().slice(11, 16))
    .join(' ');
const twiceRunning = state =>
  wavesOf(state)
    .map(wave => wave.flatMap(teamsOf))
    .flatMap((teams, index, all) => intersection(teams, all[index + 1]));
const begun = (state, number) => ({
  ...state,
  matches: state.matches.map(match =>
    match.number === number
      ? {...match, live: {version: match.version, scoredAt: START}}
      : match,
  ),
});
const semiFinals = {groups: 2, playoffs: [{format: 'knockout', size: 4}]};

test('whatever happens, nobody and no court is booked twice, and no match before its feeders', () => {
  fc.assert(
    fc.property(matchDays, states => {
      for (const state of states.filter(
        ({timetable, status}) => timetable && status === 'running',
      )) {
        const toPlay = upcomingMatches(state.matches);
        const uses = toPlay.flatMap(match =>
          [match.court, match.refereeTeamId ?? match.id, ...teamsOf(match)].map(
            used => match.startsAt + used,
          ),
        );
        const tooEarly = match =>
          match.homeSource.kind !== 'seed' &&
          toPlay.some(
            other =>
              other.startsAt >= match.startsAt &&
              leadsTo(state.matches, other, match),
          );

        expect(
          toPlay.filter(({court}) => !court || court > state.timetable.courts),
        ).toEqual([]);
        expect(new Set(uses).size).toBe(uses.length);
        expect(toPlay.filter(tooEarly)).toEqual([]);
      }
    }),
    {seed: 7, numRuns: 40},
  );
});

test.each([
  [5, {}, 1],
  [6, {}, 1],
  [7, {}, 1],
  [9, {}, 2],
  [10, {}, 2],
  [13, {}, 3],
  [29, {}, 7],
  [32, {}, 6],
  [9, {legs: 2}, 2],
  [9, {matchesEach: 4}, 2],
  [6, {groups: 2}, 1],
  [8, {groups: 2}, 2],
  [10, {groups: 2}, 2],
  [12, {groups: 3}, 2],
  [16, {groups: 4}, 4],
  [19, {groups: 3}, 4],
  [24, {groups: 2}, 6],
])(
  'of %i entrants under %j on %i courts, none plays twice running',
  (size, rules, courts) => {
    const state = timed(drawn('league', size, rules), courts);
    const numbers = upcomingMatches(state.matches).map(({number}) => number);

    expect(twiceRunning(state)).toEqual([]);
    expect(wavesOf(state)).toHaveLength(Math.ceil(numbers.length / courts));
    expect(numbers).toEqual(numbers.map((_, index) => index + 1));
  },
);

test('the first leg is over before the return matches', () => {
  const state = timed(drawn('league', 4, {legs: 2}), 1);
  const legs = upcomingMatches(state.matches).map(({round}) =>
    Math.ceil(round / 3),
  );

  expect(legs.join('')).toBe('111111222222');
});

test.each([
  [6, 1],
  [6, 3],
  [12, 2],
])('the final of %i entrants on %i courts closes the day', (size, courts) => {
  const rules = {consolation: true, thirdPlace: true};
  const state = timed(drawn('knockout', size, rules), courts);
  const final = {stage: 0, round: Math.ceil(Math.log2(size)), position: 0};

  expect(wavesOf(state).at(-1)).toContainEqual(expect.objectContaining(final));
});

test('a bracket is played from the top where no other order rests anyone', () => {
  const {matches} = timed(drawn('knockout', 16, {consolation: true}), 2);

  expect(matches.slice(0, 8).map(({number}) => number)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8,
  ]);
});

test('gaps follow each match, and none runs into the break', () => {
  const state = timed(drawn('league', 4), 1, {
    gapMinutes: 5,
    breakAt: '11:00',
    breakMinutes: 45,
  });

  expect(clockOf(state)).toBe('10:00 10:25 11:45 12:10 12:35 13:00');
});

test('a timetable that would pass midnight rests from 21:00 to 09:00', () => {
  expect(clockOf(timed(drawn('league', 10), 1))).toContain(
    '20:20 20:40 09:00 09:20',
  );
  expect(clockOf(timed(drawn('league', 9), 1))).toMatch(/21:40$/);
});

test('resting entrants share the refereeing, and one that withdraws is replaced', () => {
  const state = timed(drawn('league', 5), 1, {referees: true});
  const refereesOf = ({matches}) =>
    upcomingMatches(matches).map(match => match.refereeTeamId);

  expect(countBy(refereesOf(state))).toEqual({A: 2, B: 2, C: 2, D: 2, E: 2});
  expect(refereesOf(withdrawn(state, 'A')).join('')).toMatch(/^[B-E]{6}$/);
});

test('one round a week takes five Mondays, and the tournament lasts as long', () => {
  const state = timed(drawn('league', 6), 1, {weekly: true});
  const mondays = ['01', '08', '15', '22', '29'].map(day => `2027-03-${day}`);
  const late = apply(state, delay, {
    id: state.matches[0].id,
    startsAt: '2027-03-01T01:10:00.000Z',
  });

  expect(state.matches.map(({startsAt}) => japanDay(startsAt))).toEqual(
    mondays.flatMap(day => [day, day, day]),
  );
  expect(state.matchDays.map(japanDay)).toEqual(mondays);
  expect(state.endsAt).toBe('2027-03-29T15:00:00.000Z');
  expect(clockOf(late)).toMatch(/^10:10 10:30 10:50 10:00/);
});

test('running late, or a new start, moves what is unplayed, and only once', () => {
  const state = play(timed(drawn('knockout', 4), 1), 'A 1-0 D');
  const late = {
    id: between(state, 'BC').id,
    startsAt: '2027-03-01T01:35:00.000Z',
  };
  const postponed = apply(state, edit, {startsAt: '2027-03-08T00:30:00.000Z'});

  expect(clockOf(apply(apply(state, delay, late), delay, late))).toBe(
    '10:35 10:55',
  );
  expect(postponed.matches.map(({startsAt}) => startsAt.slice(5, 16))).toEqual([
    '03-01T01:00',
    '03-08T00:50',
    '03-08T01:10',
  ]);
});

test('running late leaves a match in play where it is', () => {
  const state = begun(timed(drawn('knockout', 4), 1), 1);
  const [playing, next] = upcomingMatches(state.matches);
  const twiceLate = ({id}) => {
    const late = {id, startsAt: '2027-03-01T01:35:00.000Z'};
    return clockOf(apply(apply(state, delay, late), delay, late));
  };

  expect(twiceLate(next)).toBe('10:00 10:35 10:55');
  expect(twiceLate(playing)).toBe('10:35 10:55 11:15');
});

test('filling in again keeps a match in play, starts after it, and rests its teams', () => {
  const state = begun(timed(drawn('league', 8), 2, {referees: true}), 2);
  const playing = state.matches.find(({live}) => live);
  const refilled = timed(state, 1, {referees: true, gapMinutes: 5});

  expect(upcomingMatches(refilled.matches)[0]).toEqual(playing);
  expect(clockOf(refilled)).toMatch(/^10:00 10:25 10:50/);
  expect(wavesOf(refilled)).toHaveLength(28);
  expect(new Set(refilled.matches.map(({number}) => number)).size).toBe(28);
  expect(twiceRunning(refilled)).toEqual([]);
});

test('filling in again rests those who have just finished', () => {
  const state = play(timed(drawn('league', 6), 1), 'A 1-0 F');
  const [[next]] = wavesOf(timed(withdrawn(state, 'C'), 1));

  expect(teamsOf(next).join('')).not.toMatch(/[AF]/);
});

test('a match that began before there was a timetable comes first in it', () => {
  const state = timed(begun(drawn('league', 6), 4), 1);

  expect(wavesOf(state)[0]).toMatchObject([
    {number: 4, court: 1, startsAt: START},
  ]);
  expect(twiceRunning(state)).toEqual([]);
});

test('a team that is put back gets free slots, and the play-offs wait for it', () => {
  const refilled = timed(
    withdrawn(timed(drawn('league', 6, semiFinals), 1), 'A'),
    1,
  );
  const back = apply(refilled, transitions.reinstate, {
    entryId: entryOfTeam(refilled, 'A').id,
  });

  expect(
    wavesOf(back)
      .map(wave => wave.map(({stage}) => stage))
      .join(''),
  ).toBe('000000111');
});

test('a move names its clash', () => {
  const clashOf = (state, number, minute, court) => {
    const startsAt = START.replace(':00:', `:${minute}:`);
    try {
      moveMatch(state, {id: state.matches[number - 1].id, startsAt, court});
    } catch ({code, details}) {
      return {code, ...details.words};
    }
  };
  const cup = timed(drawn('knockout', 4), 2);

  expect(clashOf(cup, 2, '00', 1)).toEqual({
    code: 'court-clash',
    number: 1,
    court: 1,
  });
  expect(clashOf(cup, 2, '10', 3)).toEqual({
    code: 'order-clash',
    first: 2,
    second: 3,
  });
  expect(clashOf(timed(drawn('league', 3), 1), 3, '10', 2)).toMatchObject({
    code: 'team-clash',
    number: 1,
  });
  expect(clashOf(cup, 3, '20', 2)).toBeUndefined();
});
