/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import type {
  Column,
  Table,
} from '../../../../../translations/tournament/tables';
import {useBoard} from './board';
import {Entrant} from './Entrant';

interface Props {
  table: Table;
  columns: Column[];
  /** The width to which names are shortened. */
  width?: number;
}

export function Standings({table, columns, width}: Props): VNode {
  const {view, t} = useBoard();
  const figures = table.layout === 'table' ? columns : [];
  const hasResults = table.rows.some(({played}) => played > 0);
  return (
    <table class="standings">
      <thead>
        <tr>
          <th scope="col" colspan={2}>
            <h2>{table.title}</h2>
          </th>
          {figures.map(({heading}) => (
            <th scope="col">{heading}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {table.rows.map(row => (
          <tr class={row.qualifies ? 'qualifies' : undefined}>
            <td>
              {(hasResults && row.rank) || '–'}
              {hasResults && row.byName && <i>*</i>}
            </td>
            <th scope="row">
              <Entrant teamId={row.teamId}>
                {view.name(row.teamId, width)}
                {row.withdrawn && (
                  <small class="withdrawn">{t('standings.withdrawn')}</small>
                )}
                {row.placing && <small class="soft">{row.placing}</small>}
              </Entrant>
            </th>
            {figures.map(column => (
              <td>{column.figureOf(row)}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
