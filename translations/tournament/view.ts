import type {Language} from '@hitoase/contract/languages';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import once from 'lodash/once';
import {schedulesOf, type Schedule} from './schedules';
import {columnsOf, tablesOf, type Column, type Table} from './tables';
import {tournamentWords, type TournamentWords} from './words';

/** A tournament as the app and the spectator pages show it. Each part is made when asked for. */
export interface TournamentView extends TournamentWords {
  schedules(): Schedule[];
  tables(): Table[];
  columns(): Column[];
}

export function tournamentView(
  state: TournamentState,
  language: Language,
  today: string,
): TournamentView {
  const words = tournamentWords(state, language, today);
  return {
    ...words,
    schedules: once(() => schedulesOf(state, words, language)),
    tables: once(() => tablesOf(state, words, language)),
    columns: once(() => columnsOf(state, language)),
  };
}
