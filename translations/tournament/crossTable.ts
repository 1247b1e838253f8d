import {countsInRecords} from '@hitoase/contract/competition/records';
import {
  hasLost,
  hasWon,
  opposite,
  sides,
  type Match,
  type Side,
} from '@hitoase/contract/matches';
import groupBy from 'lodash/groupBy';
import type {Table, TableRow} from './tables';

/** A match as the entrant of its row sees it. */
export interface Meeting {
  match: Match;
  side: Side;
  /** Null until it has a result that counts. */
  result: {mark: '○' | '△' | '×'; score: string} | null;
}

export interface CrossRow {
  row: TableRow;
  cells: Array<{opponent: TableRow; meetings: Meeting[]}>;
}

const meetingOf = (match: Match, side: Side): Meeting => ({
  match,
  side,
  result: countsInRecords(match)
    ? {
        mark: hasWon(match, side) ? '○' : hasLost(match, side) ? '×' : '△',
        score: `${match[`${side}Score`]}–${match[`${opposite[side]}Score`]}`,
      }
    : null,
});

/** The 星取表: for each row of a table, its meetings with each row in turn. */
export function crossTable({rows, matches}: Table): CrossRow[] {
  const meetings = groupBy(
    matches.flatMap(match => sides.map(side => meetingOf(match, side))),
    ({match, side}) =>
      `${match[`${side}TeamId`]} ${match[`${opposite[side]}TeamId`]}`,
  );
  return rows.map(row => ({
    row,
    cells: rows.map(opponent => ({
      opponent,
      meetings: meetings[`${row.teamId} ${opponent.teamId}`] ?? [],
    })),
  }));
}
