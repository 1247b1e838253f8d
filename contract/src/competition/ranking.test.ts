import {
  apply,
  drawn,
  play,
  transitions,
  withdrawn,
} from '../../../test/harness/matchDay';
import {titleTies} from './ties';

const column = ({standings}, name) => standings.map(row => row[name]).join(' ');

test('a team that has not played ranks above one that lost', () => {
  const state = play(drawn('league', 3), 'A 2-1 B');

  expect(column(state, 'teamId')).toBe('A C B');
  expect(column(state, 'points')).toBe('3 0 0');
  expect(column(state, 'aheadOn')).toBe(' difference ');
});

test('goals scored separate teams that are level on difference', () => {
  const state = play(drawn('league', 3), 'A 1-0 C', 'B 3-2 C', 'A 0-0 B');

  expect(column(state, 'teamId')).toBe('B A C');
  expect(column(state, 'aheadOn')).toBe('scored  ');
  expect(state).toMatchObject({status: 'finished', championTeamId: 'B'});
  expect(titleTies(state)).toEqual([]);
});

test('the last resort is Japanese order of the names at the draw', () => {
  const names = ['A', 'B', 'さくら', 'カモメ', 'あおば'];
  const state = play(drawn('league', names), 'A 1-0 B');
  const renamed = apply(state, transitions.renameTeam, {id: 'C', name: 'AAA'});

  expect(column(renamed, 'teamId')).toBe('A E D C B');
  expect(column(renamed, 'byName')).toBe('false true true true false');
});

test('the organiser’s order comes before the names, and moves the title', () => {
  const level = play(drawn('league', 2), 'A 1-1 B');
  const state = apply(level, transitions.setTieOrder, {teamIds: ['B', 'A']});

  expect(
    titleTies(level)
      .flat()
      .map(({teamId}) => teamId),
  ).toEqual(['A', 'B']);
  expect(column(state, 'aheadOn')).toBe('organiser ');
  expect(state.championTeamId).toBe('B');
  expect(titleTies(state)).toEqual([]);
});

test('those still level after one tie-break start again from the first', () => {
  // The three beat each other in turn. Difference drops C, and then B has beaten A.
  const state = play(
    drawn('league', 3, {tiebreaks: ['head-to-head', 'difference', 'scored']}),
    'B 2-0 A',
    'A 9-6 C',
    'C 1-0 B',
  );

  expect(column(state, 'teamId')).toBe('B A C');
  expect(column(state, 'aheadOn')).toBe('head-to-head difference ');
});

test('a head-to-head figure leaves out matches against the others', () => {
  const results = [
    'A 1-0 B',
    'B 5-0 C',
    'C 2-0 A',
    'A 9-0 D',
    'B 1-0 D',
    'C 3-0 D',
  ];
  const orderBy = tiebreak =>
    column(
      play(drawn('league', 4, {tiebreaks: [tiebreak]}), ...results),
      'teamId',
    );

  expect(orderBy('difference')).toBe('A B C D');
  expect(orderBy('head-to-head-difference')).toBe('B A C D');
  expect(orderBy('head-to-head-scored')).toBe('B C A D');
  expect(orderBy('conceded')).toBe('B A C D');
});

test('ratios compare exactly, and nothing conceded ranks highest', () => {
  const state = play(
    drawn('league', 8, {tiebreaks: ['ratio']}),
    'A 999-998 E',
    'B 998-997 F',
    'C 900-1 G',
    'D 1-0 H',
  );

  expect(column(state, 'teamId')).toBe('D C B A E F G H');
});

test('with sets, the figures count the points inside them', () => {
  const rules = {scoring: {kind: 'sets', bestOf: 3}, walkoverScore: 15};
  const state = withdrawn(
    play(drawn('league', 3, rules), 'A 15-13,2-15,15-14 B'),
    'C',
  );

  expect(column(state, 'goalsFor')).toBe('62 72 0');
  expect(column(state, 'setsFor')).toBe('4 3 0');
  expect(column(state, 'setsAgainst')).toBe('1 2 4');
});

test('a forfeit can cost a point', () => {
  const points = {win: 2, draw: 1, loss: 0, forfeit: -1};
  const state = withdrawn(play(drawn('league', 3, {points}), 'A 1-0 B'), 'C');

  expect(column(state, 'points')).toBe('4 2 -2');
});

test('groups of different sizes are compared per match played', () => {
  // A, D and E make one group, and B and C the other.
  const state = play(
    drawn('league', 5, {groups: 2}),
    'A 1-0 D',
    'A 1-0 E',
    'D 1-0 E',
    'B 2-0 C',
  );

  expect(state.placings.map(({teamId}) => teamId).join('')).toBe('BADCE');
});
