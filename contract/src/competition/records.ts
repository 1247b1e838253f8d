import sumBy from 'lodash/sumBy';
import {opposite, sides, type Match, type Side} from '../matches';
import type {Standing} from '../tournamentState';
import type {Rules} from './rules';

export const countsInRecords = ({outcome, annulled}: Match): boolean =>
  outcome !== null && outcome !== 'bye' && outcome !== 'void' && !annulled;

/** A side's goals, or its points over all sets. */
const scoredBy = (match: Match, side: Side): number =>
  match.sets ? sumBy(match.sets, side) : (match[`${side}Score`] ?? 0);

const setsWonBy = (match: Match, side: Side): number =>
  match.sets ? Number(match[`${side}Score`]) : 0;

function addMatch(
  row: Standing,
  match: Match,
  side: Side,
  {win, draw, loss, forfeit = loss}: Rules['points'],
): void {
  if (match.winnerTeamId === row.teamId) {
    row.won += 1;
    row.points += win;
  } else if (match.winnerTeamId) {
    row.lost += 1;
    row.points += match.outcome === 'played' ? loss : forfeit;
  } else {
    row.drawn += 1;
    row.points += draw;
  }
  row.played += 1;
  row.goalsFor += scoredBy(match, side);
  row.goalsAgainst += scoredBy(match, opposite[side]);
  row.setsFor += setsWonBy(match, side);
  row.setsAgainst += setsWonBy(match, opposite[side]);
}

/** What each of these entrants did in these matches, not yet ranked. */
export function recordsOf(
  entrants: Array<Pick<Standing, 'teamId' | 'stage' | 'group'>>,
  matches: Match[],
  {points}: Rules,
): Standing[] {
  const rows = new Map<string | null, Standing>();
  for (const {teamId, stage, group} of entrants) {
    rows.set(teamId, {
      teamId,
      stage,
      group,
      rank: null,
      played: 0,
      won: 0,
      drawn: 0,
      lost: 0,
      goalsFor: 0,
      goalsAgainst: 0,
      setsFor: 0,
      setsAgainst: 0,
      points: 0,
      aheadOn: null,
      byName: false,
    });
  }
  for (const match of matches.filter(countsInRecords)) {
    for (const side of sides) {
      const row = rows.get(match[`${side}TeamId`]);
      if (row) {
        addMatch(row, match, side, points);
      }
    }
  }
  return [...rows.values()];
}
