import {inJapan} from '@hitoase/contract/japanTime';
import {feederOf, sides, teamsOf} from '@hitoase/contract/matches';
import {apply, drawn, SIZES, START} from '../../../../../test/harness/matchDay';
import {fillTimetable, moveMatch} from './timetable';

const timed = (format, size, courts) =>
  apply(drawn(format, size), fillTimetable, {
    startsAt: START,
    matchMinutes: 20,
    courts,
  });

test.each(['knockout', 'league'])(
  'a %s has no team or court twice at a time, and no match before its feeders',
  format => {
    for (const size of SIZES) {
      const courts = 1 + (size % 5);
      const {matches} = timed(format, size, courts);
      const toPlay = matches.filter(({outcome}) => outcome !== 'bye');
      const uses = toPlay.flatMap(match =>
        [match.court, ...teamsOf(match)].map(used => match.startsAt + used),
      );
      const tooEarly = match =>
        format === 'knockout' &&
        sides.some(
          side => feederOf(toPlay, match, side)?.startsAt >= match.startsAt,
        );

      expect(matches.filter(({court}) => court && court <= courts)).toEqual(
        toPlay,
      );
      expect(new Set(uses).size).toBe(uses.length);
      expect(toPlay.filter(tooEarly)).toEqual([]);
    }
  },
);

test('a timetable that would pass midnight rests from 21:00 to 09:00', () => {
  const hoursOf = ({matches}) => [
    ...new Set(matches.map(({startsAt}) => inJapan(startsAt).getHours())),
  ];

  expect(hoursOf(timed('league', 32, 2))).toEqual([
    10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 9,
  ]);
  expect(hoursOf(timed('league', 9, 1)).at(-1)).toBe(21);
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
  const cup = timed('knockout', 4, 2);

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
  expect(clashOf(timed('league', 3, 1), 3, '10', 2)).toMatchObject({
    code: 'team-clash',
    number: 1,
  });
  expect(clashOf(cup, 3, '20', 2)).toBeUndefined();
});
