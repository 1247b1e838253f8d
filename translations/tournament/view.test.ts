import {usualRules} from '@hitoase/contract/competition/sportRules';
import {sides, teamsOf} from '@hitoase/contract/matches';
import fc from 'fast-check';
import {
  apply,
  drawn,
  matchDays,
  play,
  START,
  transitions,
} from '../../test/harness/matchDay';
import {bracketLines} from './bracketLines';
import {crossTable} from './crossTable';
import {shortNames} from './shortNames';
import {tournamentView} from './view';

const viewOf = (state, language = 'en', sport = 'futsal') =>
  tournamentView({...state, sport}, language, new Date());

function placeholders(state, language) {
  const view = viewOf(state, language);
  return state.matches
    .filter(({stage}) => stage)
    .map(
      match =>
        `${view.phase(match)}: ${sides.map(side => view.side(match, side)).join(' v ')}`,
    );
}

const semiFinals = {playoffs: [{format: 'knockout', size: 4}]};

test('a side that isn’t known says where it will come from', () => {
  expect(
    placeholders(
      drawn('league', 8, {...semiFinals, groups: 2, thirdPlace: true}),
      'ja',
    ),
  ).toEqual([
    '準決勝: A組1位 v B組2位',
    '準決勝: B組1位 v A組2位',
    '決勝: 第13試合の勝者 v 第14試合の勝者',
    '3位決定戦: 第13試合の敗者 v 第14試合の敗者',
  ]);
  expect(
    placeholders(drawn('league', 9, {...semiFinals, groups: 3}), 'en')[0],
  ).toBe('Semi-finals: Group A 1st v Best runner-up');
});

test('the rules are told in the sport’s own words', () => {
  const state = drawn('league', 6, {
    ...usualRules.badminton,
    ...semiFinals,
    groups: 2,
  });
  const told = language =>
    viewOf(state, language, 'badminton')
      .rules(6)
      .map(({text}) => text);

  expect(told('en')).toEqual([
    '2 groups of 3. All play all. Knockout: 1st and 2nd from the groups.',
    'Best of 3 games.',
    'Points: 1 for a win, 0 for a loss. A walkover counts 21–0 in each game. If level: head-to-head → game difference → point difference → lot.',
  ]);
  expect(told('ja')[1]).toBe('3ゲームマッチ。');
  expect(
    viewOf(drawn('knockout', 4), 'ja', 'badminton').rules(4)[1].text,
  ).not.toContain('PK');
});

test('a table says what separated level rows, and its cross table has each result twice', () => {
  const [table] = viewOf(
    play(drawn('league', 3), 'A 1-0 C', 'B 3-2 C', 'A 0-0 B'),
  ).tables();
  const marks = crossTable(table).map(({cells}) =>
    cells.map(({meetings: [one]}) =>
      one ? one.result.mark + one.result.score : '',
    ),
  );

  expect(table.notes).toEqual([
    '1st and 2nd: level on points, separated by goals scored.',
  ]);
  expect(marks).toEqual([
    ['', '△0–0', '○3–2'],
    ['△0–0', '', '○1–0'],
    ['×2–3', '×0–1', ''],
  ]);
});

test('a league’s round follows how much is played, in whatever order', () => {
  const state = drawn('league', 4);
  const lastFirst = state.matches.toReversed();
  const reordered = {
    ...state,
    matches: state.matches.map(match => ({
      ...match,
      number: lastFirst.indexOf(match) + 1,
    })),
  };
  const results = lastFirst.map(match => teamsOf(match).join(' 1-0 '));
  const after = count =>
    viewOf(play(reordered, ...results.slice(0, count))).progress().stage;

  expect([1, 2, 5, 6].map(after)).toEqual([
    'Round 1 of 3',
    'Round 2 of 3',
    'Round 3 of 3',
    'Round 3 of 3',
  ]);
});

test('a referee can have a line of their own', () => {
  const state = drawn('league', ['Ants', 'Bees', 'Cats']);
  const match = {...state.matches[0], court: 2, refereeTeamId: 'A'};
  const {caption} = viewOf(state);

  expect(caption(match)).toBe('Match 1 · Court 2 · Referee: Ants');
  expect(caption(match, {twoLines: true})).toBe(
    'Match 1 · Court 2\nReferee: Ants',
  );
});

test('in the line bracket a bye is only a longer line', () => {
  const {leaves, joints} = bracketLines(
    viewOf(drawn('knockout', 3)).schedules()[0],
  );

  expect(leaves.map(({match, side}) => match[`${side}TeamId`])).toEqual([
    'A',
    'B',
    'C',
  ]);
  expect(joints).toMatchObject([
    {x: 1, y: 1.5},
    {x: 2, y: 0.75, arms: [{from: {x: 0, y: 0}}, {from: {x: 1, y: 1.5}}]},
  ]);
});

test('names are never cut to look alike', () => {
  expect(
    shortNames(
      [
        '世田谷フットサルクラブA',
        '世田谷フットサルクラブB',
        '経堂キッカーズオールスターズ',
        '用賀FC',
      ],
      14,
    ),
  ).toEqual(['世田谷…ラブA', '世田谷…ラブB', '経堂キッカー…', '用賀FC']);
  expect(shortNames(['Komazawa United A', 'Komazawa United B'], 12)).toEqual([
    'Komazawa…A',
    'Komazawa…B',
  ]);
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.stringMatching(/^a{0,12}[abあ]{1,18}$/)),
      names => {
        expect(new Set(shortNames(names, 14)).size).toBe(names.length);
      },
    ),
    {seed: 1},
  );
});

test('any tournament can be put into words, with no gap left unfilled', () => {
  fc.assert(
    fc.property(matchDays, fc.constantFrom('en', 'ja'), (states, language) => {
      const state = states.findLast(({status}) => status !== 'entry');
      const view = viewOf(state, language);
      const texts = [
        view.progress().stage,
        ...view.rules(state.entries.length).map(({text}) => text),
        ...state.matches
          .slice(-40)
          .flatMap(match => [view.phase(match), view.summary(match)]),
        ...view.schedules().map(({title}) => title),
        ...view
          .tables()
          .flatMap(({title, notes, rows}) => [
            title,
            ...notes,
            ...rows.map(row => row.placing),
          ]),
      ];

      expect(texts.join('\n')).not.toMatch(
        /undefined|NaN|\{\{|\$t|[a-z]\.[a-z]/,
      );
    }),
    {seed: 2, numRuns: 40},
  );
});

test('a timetable that mixes the rounds is listed by the hour, and names no round', () => {
  const firstOf = size => {
    const state = apply(drawn('league', size), transitions.fillTimetable, {
      startsAt: START,
      matchMinutes: 20,
      courts: 1,
    });
    const view = viewOf(state);
    const [{title, matches}] = view.schedules()[0].rounds;
    return [title, view.round(matches[0]), view.phase(matches[0])];
  };

  expect(firstOf(5)).toEqual([
    expect.stringMatching(/10:00$/),
    'League',
    'League',
  ]);
  expect(firstOf(6)).toEqual(['Round 1', 'Round 1', 'Round 1']);
});
