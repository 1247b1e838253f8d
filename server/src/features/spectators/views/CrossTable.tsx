/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {sides, type Match} from '@hitoase/contract/matches';
import uniq from 'lodash/uniq';
import type {ComponentChildren, VNode} from 'preact';
import {dotted} from '../../../../../translations/formats';
import {
  crossTable,
  type Meeting,
} from '../../../../../translations/tournament/crossTable';
import type {
  Table,
  TableRow,
} from '../../../../../translations/tournament/tables';
import {useBoard} from './board';
import {Entrant} from './Entrant';

interface Line {
  name: string;
  /** Missing while the entrant isn't known. */
  row?: TableRow;
  /** Null where the two don't meet. */
  cells: ComponentChildren[];
}

/** Beyond this, columns are too narrow for names on paper. */
const NAMED_COLUMNS_MAX = 12;

function Grid({title, lines}: {title: string; lines: Line[]}): VNode {
  const {view, t} = useBoard();
  const heading = dotted(title, t('standings.crossTable'));
  const totals = view.columns().slice(-2);
  const nameOf = ({name, row}: Omit<Line, 'cells'>, width: number): string =>
    row ? view.name(row.teamId, width) : name;
  const hasResults = lines.some(({row}) => row?.played);
  return (
    <>
      <h2>{heading}</h2>
      <div class="scroller" tabindex={0} role="group" aria-label={heading}>
        <table class={lines.length > NAMED_COLUMNS_MAX ? 'crowded' : undefined}>
          <thead>
            <tr>
              <td />
              {lines.map((line, index) => (
                <th scope="col" aria-label={line.name}>
                  <i>{index + 1}</i>
                  <span class="paper">{nameOf(line, 16)}</span>
                </th>
              ))}
              {totals.map(column => (
                <th class="paper total">{column.heading}</th>
              ))}
              <th class="paper total">{t('spectators.columns.rank')}</th>
            </tr>
          </thead>
          <tbody>
            {lines.map(({name, row, cells}, index) => (
              <tr>
                <th scope="row">
                  <Entrant teamId={row?.teamId ?? null}>
                    <i>{index + 1}</i> {nameOf({name, row}, 26)}
                  </Entrant>
                </th>
                {cells.map(cell =>
                  cell === null ? <td class="none" /> : <td>{cell}</td>,
                )}
                {totals.map(column => (
                  <td class="paper">
                    {hasResults && row && column.figureOf(row)}
                  </td>
                ))}
                <td class="paper">{hasResults && row?.rank}</td>
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </>
  );
}

/** The 星取表 of one group. */
export function CrossTable({table}: {table: Table}): VNode {
  const {t, inPlay, shortTime} = useBoard();
  const cellOf = ({match, result}: Meeting): VNode =>
    result ? (
      <b class={result.mark === '○' ? 'won' : undefined}>
        <span>{result.mark}</span>
        {result.score}
      </b>
    ) : inPlay.includes(match) ? (
      <em>{t('fixtures.inPlay')}</em>
    ) : (
      <small>{match.outcome ? '–' : shortTime(match.startsAt)}</small>
    );
  const lines = crossTable(table).map(({row, cells}) => ({
    name: row.name,
    row,
    cells: cells.map(({meetings}) =>
      meetings[0] ? meetings.map(cellOf) : null,
    ),
  }));
  return <Grid title={table.title} lines={lines} />;
}

/** To fill in by hand, for a league whose entrants aren't known yet. */
export function BlankCrossTable({
  title,
  matches,
}: {
  title: string;
  matches: Match[];
}): VNode {
  const {view} = useBoard();
  const names = uniq(
    matches.flatMap(match => sides.map(side => view.side(match, side))),
  ).sort();
  const lines = names.map(name => ({
    name,
    cells: names.map(other => (other === name ? null : '')),
  }));
  return <Grid title={title} lines={lines} />;
}
