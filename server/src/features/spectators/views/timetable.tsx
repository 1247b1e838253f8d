/** @jsxRuntime automatic */
/** @jsxImportSource preact */
// The timetable as it is printed: short tables that stand side by side.
import type {Match} from '@hitoase/contract/matches';
import {entrantsOf} from '@hitoase/contract/tournamentState';
import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import type {VNode} from 'preact';
import {formatDate, type DateStyle} from '../../../../../translations/formats';
import {scoreText} from '../../../../../translations/tournament/scores';
import type {Board, Part} from './board';

const columnKeys = [
  'number',
  'time',
  'court',
  'stage',
  'home',
  'score',
  'away',
  'referee',
] as const;
type Cells = Record<(typeof columnKeys)[number], string | number | null>;

/** How many rows fit down a sheet of A4. */
const MOST_ROWS = 66;

/** Three tables across are small print, so they serve only where they save a sheet. */
const tablesAcross = (matches: number, entrants: number): 1 | 2 | 3 =>
  matches <= 16 ? 1 : matches > 76 && entrants <= 12 ? 3 : 2;

const NAME_WIDTHS = {1: 26, 2: 14, 3: 12};

export function timetableParts({
  state,
  view,
  t,
  language,
  isOneDay,
}: Board): Part[] {
  const matches = sortBy(
    state.matches.filter(({outcome}) => outcome !== 'bye'),
    match => match.startsAt ?? 'none',
    'court',
    'number',
  );
  const across = tablesAcross(matches.length, entrantsOf(state).length);
  const width = NAME_WIDTHS[across];
  const styles: DateStyle[] = isOneDay ? ['time'] : ['monthDayOnly', 'time'];
  const timeOf = memoize((startsAt: string) =>
    styles.map(style => formatDate(startsAt, style, language)).join(' '),
  );

  const cellsOf = (match: Match): Cells => ({
    number: match.number,
    time: match.startsAt && timeOf(match.startsAt),
    // A walkover's court may have gone to another match.
    court: !match.outcome || match.outcome === 'played' ? match.court : null,
    stage:
      match.group === null && !(state.rules.consolation && match.stage > 0)
        ? view.round(match)
        : match.stage > 0 || state.rules.groups > 1
          ? view.group(match)
          : null,
    home: view.side(match, 'home', width),
    score: scoreText(match),
    away: view.side(match, 'away', width),
    referee: match.refereeTeamId && view.name(match.refereeTeamId, width),
  });
  const rows = matches.map(cellsOf);

  const tableOf = (some: Cells[]): VNode => {
    const columns = columnKeys.filter(key => some.some(row => row[key]));
    return (
      <table>
        <thead>
          <tr>
            {columns.map(key => (
              <th class={key}>{t(`spectators.columns.${key}`)}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {some.map(row => (
            <tr>
              {columns.map(key => (
                <td class={key === 'stage' ? key : undefined}>{row[key]}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    );
  };

  const tables = across * Math.ceil(rows.length / across / MOST_ROWS);
  return chunk(rows, Math.ceil(rows.length / tables)).map((some, index) => ({
    id: `timetable-${index}`,
    kind: `paper timetable across-${across}`,
    content: (
      <>
        <h2>{index === 0 && t('spectators.timetable')}</h2>
        {tableOf(some)}
      </>
    ),
  }));
}
