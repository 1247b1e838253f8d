import {
  apply,
  between,
  drawn,
  play,
  transitions,
  withdrawn,
} from '../../../test/harness/matchDay';
import {teamsOf} from '../matches';
import {entryOfTeam} from '../tournamentState';

const {
  clearResult,
  finishEarly,
  reinstate,
  resume,
  setTieOrder,
  startPlayoffs,
} = transitions;

const column = ({standings}, name) => standings.map(row => row[name]).join(' ');
const placings = state =>
  state.placings.map(({teamId, rank}) => rank + teamId).join(' ');
const laterPairs = ({matches}) =>
  matches.filter(({stage}) => stage).map(match => teamsOf(match).join(''));
const putBack = (state, teamId) =>
  apply(state, reinstate, {entryId: entryOfTeam(state, teamId).id});

describe('a league', () => {
  const started = play(drawn('league', 4), 'A 2-1 C');

  test('keeps a withdrawn team’s results and gives the rest away 3–0', () => {
    const state = withdrawn(withdrawn(started, 'A'), 'B');

    expect(between(state, 'AB').outcome).toBe('void');
    expect(column(state, 'teamId')).toBe('D C A B');
    expect(column(state, 'goalsFor')).toBe('6 4 2 0');
  });

  test('can strike them all out instead, and bring them back', () => {
    const state = withdrawn(started, 'A', true);

    expect(column(state, 'teamId')).toBe('B C D A');
    expect(column(state, 'played')).toBe('0 0 0 0');
    expect(putBack(state, 'A').standings).toEqual(started.standings);
  });

  test('finishes early with its table as it is, and can go on', () => {
    const state = apply(started, finishEarly);

    expect(state).toMatchObject({status: 'finished', championTeamId: 'A'});
    expect(state.standings).toEqual(started.standings);
    expect(between(state, 'AB').outcome).toBe('void');
    expect(between(apply(state, resume), 'AB').status).toBe('scheduled');
    expect(apply(drawn('league', 4), finishEarly).championTeamId).toBeNull();
  });
});

describe('a knockout', () => {
  test('places the losers of a round together', () => {
    const state = play(drawn('knockout', 5), 'D 0-1 E', 'B 1-0 C');

    expect(column(state, 'rank')).toBe('   3 5');
    expect(placings(play(state, 'A 0-1 E', 'E 2-0 B'))).toBe('1E 2B 3A 3C 5D');
  });

  test('shows a team as out at once, before its opponent is known', () => {
    expect(withdrawn(drawn('knockout', 5), 'A').standings.at(-1)).toMatchObject(
      {teamId: 'A', rank: 3},
    );
  });

  test('gives the next opponent of two withdrawn teams the walkover', () => {
    const state = play(
      withdrawn(withdrawn(drawn('knockout', 4), 'A'), 'D'),
      'B 0-1 C',
    );

    expect(state.matches.map(({outcome}) => outcome)).toEqual([
      'void',
      'played',
      'withdrawal',
    ]);
    expect(state.championTeamId).toBe('C');
    expect(play(state, 'B 2-1 C').championTeamId).toBe('B');
  });

  test('keeps the walkover of a team that played on before withdrawing', () => {
    const early = withdrawn(drawn('knockout', 8), 'H');
    const state = withdrawn(play(early, 'D 1-0 E', 'A 1-0 D'), 'A');

    expect(between(state, 'AH').winnerTeamId).toBe('A');
    expect(() => putBack(state, 'H')).toThrow('next-match-done');
  });

  test('crowns the final’s winner though third place is played last', () => {
    const semis = play(
      drawn('knockout', 4, {thirdPlace: true}),
      'A 1-0 D',
      'B 1-0 C',
    );
    const state = play(semis, 'B 1-0 A', 'D 1-0 C');

    expect(state.championTeamId).toBe('B');
    expect(placings(state)).toBe('1B 2A 3D 4C');
    expect(() => play(semis, 'D 1-0 C', 'A 0-1 D')).toThrow('next-match-done');
    expect(placings(apply(semis, finishEarly))).toBe('1A 1B 3C 3D');
    expect(apply(semis, finishEarly).championTeamId).toBeNull();
  });

  test('consoles a team that loses its first match after a bye', () => {
    const main = ['D 1-0 E', 'C 1-0 F', 'A 0-1 D', 'B 1-0 C', 'B 1-0 D'];
    const state = play(drawn('knockout', 6, {consolation: true}), ...main);

    expect(laterPairs(state)).toEqual(['E', 'FA', 'E']);
    expect(placings(play(state, 'F 1-0 A', 'F 1-0 E'))).toBe(
      '1B 2D 3C 4F 5E 6A',
    );
  });
});

describe('play-offs', () => {
  // The groups are A D E and B C F.
  const cup = drawn('league', 6, {
    groups: 2,
    playoffs: [{format: 'knockout', size: 4}],
  });
  const nearly = play(
    cup,
    'A 1-0 D',
    'A 1-0 E',
    'B 1-0 C',
    'B 1-0 F',
    'C 1-0 F',
  );
  const started = apply(play(nearly, 'D 1-0 E'), startPlayoffs);

  test('wait for the groups and then for the organiser', () => {
    expect(() => apply(nearly, startPlayoffs)).toThrow('groups-not-done');
    expect(laterPairs(play(nearly, 'D 1-0 E'))).toEqual(['', '', '']);
    expect(laterPairs(started)).toEqual(['AC', 'BD', '']);
    expect(placings(play(started, 'A 0-1 C', 'B 1-0 D', 'C 1-0 B'))).toBe(
      '1C 2B 3A 3D 5E 6F',
    );
  });

  test('don’t start while a name would decide a place', () => {
    const level = play(nearly, 'D 1-1 E');
    const decided = apply(level, setTieOrder, {teamIds: ['E', 'D']});

    expect(() => apply(level, startPlayoffs)).toThrow('tie-undecided');
    expect(laterPairs(apply(decided, startPlayoffs))).toEqual(['AC', 'BE', '']);
  });

  test('start despite a tie between two who then meet in the final', () => {
    const league = drawn('league', 3, {
      playoffs: [{format: 'knockout', size: 2}],
    });
    const level = play(league, 'A 1-1 B', 'A 1-0 C', 'B 1-0 C');

    expect(laterPairs(apply(level, startPlayoffs))).toEqual(['AB']);
  });

  test('follow a corrected group result until one of them has a result', () => {
    const cleared = apply(started, clearResult, between(started, 'DE'));

    expect(laterPairs(play(started, 'D 0-1 E'))).toEqual(['AC', 'BE', '']);
    expect(play(started, 'D 1-1 E').playoffsStarted).toBe(false);
    expect(laterPairs(cleared)).toEqual(['', '', '']);
    expect(() => play(started, 'A 1-0 C', 'D 0-1 E')).toThrow(
      'next-match-done',
    );
  });

  test('pass over a team that withdrew before them, and give a walkover after', () => {
    const before = apply(
      withdrawn(play(nearly, 'D 1-0 E'), 'A'),
      startPlayoffs,
    );

    expect(laterPairs(before)).toEqual(['DC', 'BE', '']);
    expect(laterPairs(withdrawn(started, 'A'))).toEqual(['AC', 'BD', 'C']);
  });

  test('keep the best runner-up from its own group’s winner', () => {
    const pairs = drawn('league', 6, {
      groups: 3,
      playoffs: [{format: 'knockout', size: 4}],
    });
    const state = apply(
      play(pairs, 'A 1-0 F', 'B 5-0 E', 'C 4-0 D'),
      startPlayoffs,
    );

    expect(laterPairs(state)).toEqual(['CF', 'AB', '']);
  });
});
