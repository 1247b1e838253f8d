import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {isThirdPlaceMatch, teamsOf} from '../matches';
import type {Placing, TournamentState} from '../tournamentState';
import {formatOf, formats} from './formats';
import {placesAbove} from './playoffs';
import {ENTRANTS_MAX} from './rules';

/**
 * Everyone's final rank. Once a later stage has a result, it decides the order of
 * its own entrants. A play-off orders the ranks that it was played for. The
 * consolation bracket ranks below all who won a match or played for third place.
 */
export function placingsOf(state: TournamentState): Placing[] {
  const {rules, matches, standings} = state;
  const playedForThird = matches
    .filter(match => !match.stage && isThirdPlaceMatch(matches, match))
    .flatMap(teamsOf);
  const positions = new Map<string, number>();

  for (const [key, rows] of Object.entries(groupBy(standings, 'stage'))) {
    const stage = Number(key);
    const isConsolation = stage > 0 && rules.consolation;
    const above = isConsolation ? ENTRANTS_MAX : placesAbove(rules, stage);
    if (stage === 0 || rows.some(({played}) => played)) {
      formats[formatOf(state, stage)]
        .place(state, rows)
        .filter(({teamId}) => !stage || !playedForThird.includes(teamId))
        .forEach(({teamId, rank}) => positions.set(teamId, above + rank));
    }
  }

  const ordered = sortBy([...positions], ([, position]) => position);
  return ordered.map(([teamId, position]) => ({
    teamId,
    rank: ordered.findIndex(([, other]) => other === position) + 1,
  }));
}
