import type {Match} from '@hitoase/contract/matches';
import partition from 'lodash/partition';
import type {Schedule} from '../../../../../translations/tournament/schedules';
import type {Table} from '../../../../../translations/tournament/tables';
import type {Board} from './board';

export const matchesOf = ({rounds}: Schedule): Match[] =>
  rounds.flatMap(({matches}) => matches);

/** A league's table for each group. It has none until its entrants are known. */
export const tablesOf = ({view}: Board, {key}: Schedule): Table[] =>
  view
    .tables()
    .filter(
      ({layout, rows}) => layout === 'table' && String(rows[0]?.stage) === key,
    );

/** Splits the stages into the current ones and the rest. */
export const splitStages = ({state, view}: Board): [Schedule[], Schedule[]] =>
  partition(
    view.schedules(),
    ({key}) =>
      state.rules.playoffs.length === 0 ||
      (key !== '0') === state.playoffsStarted,
  );

export const finalRanking = ({state, view}: Board): Table | undefined =>
  state.status === 'finished' ? view.tables()[0] : undefined;
