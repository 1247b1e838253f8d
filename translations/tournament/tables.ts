import {hasTable} from '@hitoase/contract/competition/formats';
import {placesAbove} from '@hitoase/contract/competition/playoffs';
import {rowsByPlace} from '@hitoase/contract/competition/ranking';
import {recordsOf} from '@hitoase/contract/competition/records';
import {canBeLevel, mostSets} from '@hitoase/contract/competition/results';
import {termsOf} from '@hitoase/contract/competition/sportRules';
import type {Language} from '@hitoase/contract/languages';
import {isThirdPlaceMatch, type Match} from '@hitoase/contract/matches';
import {
  entryOfTeam,
  hasLeftStage,
  type Standing,
  type TournamentState,
} from '@hitoase/contract/tournamentState';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import {translator} from '../translator';
import {splitBy} from './schedules';
import {signed, teamName} from './scores';
import type {TournamentWords} from './words';

export interface Column {
  key: string;
  heading: string;
  /** It holds more than two digits. */
  wide?: boolean;
  figureOf(standing: Standing): string | number;
}

export interface TableRow extends Standing {
  name: string;
  withdrawn: boolean;
  /** As things stand, it goes on to play for the title. */
  qualifies?: boolean;
  /** Such as "Runner-up" or "Still in". */
  placing?: string;
}

/** One group's table, or a ranking: of a bracket, or of everyone at the end. */
export interface Table {
  key: string;
  title: string;
  layout: 'table' | 'ranking';
  rows: TableRow[];
  matches: Match[];
  /** Who goes on, and what separated level rows. */
  notes: string[];
}

/** A table's figures. Sets take the place of draws where there can be none. */
export function columnsOf(
  state: TournamentState,
  language: Language,
): Column[] {
  const t = translator.getFixedT(language);
  const {scoring} = state.rules;
  const {unit, set} = termsOf(state);
  const count = (
    key: 'played' | 'won' | 'drawn' | 'lost' | 'points',
  ): Column => ({
    key,
    heading: t(`standings.short.${key}`),
    figureOf: row => row[key],
  });
  return compact<Column>([
    count('played'),
    count('won'),
    canBeLevel(scoring) && count('drawn'),
    count('lost'),
    mostSets(scoring) > 0 && {
      key: 'sets',
      heading: t(`terms.${set}.column`),
      wide: true,
      figureOf: row => `${row.setsFor}-${row.setsAgainst}`,
    },
    {
      key: 'difference',
      heading: t(`terms.${unit}.difference`),
      wide: true,
      figureOf: row => signed(row.goalsFor - row.goalsAgainst),
    },
    {...count('points'), wide: true},
  ]);
}

export function tablesOf(
  state: TournamentState,
  words: TournamentWords,
  language: Language,
): Table[] {
  const t = translator.getFixedT(language, 'translation', 'standings');
  const {rules, standings, placings, status} = state;
  const opening = standings.filter(({stage}) => stage === 0);
  const places = rules.playoffs[0]?.size;
  const qualifiers = (places ? rowsByPlace(state, opening).flat() : [])
    .slice(0, places)
    .map(({teamId}) => teamId);

  const rowOf = (standing: Standing): TableRow => ({
    ...standing,
    name: teamName(state, standing.teamId),
    withdrawn: hasLeftStage(
      entryOfTeam(state, standing.teamId),
      standing.stage,
    ),
  });

  const tieNotes = (rows: Standing[]): string[] =>
    compact(uniq(rows.map(row => row.aheadOn))).map(reason =>
      reason === 'name'
        ? t('byName')
        : t('separated', {
            reason:
              reason === 'organiser' ? t('organiser') : words.tiebreak(reason),
            pairs: rows
              .filter(row => row.aheadOn === reason)
              .map(({rank}) => t('pair', {rank, next: Number(rank) + 1}))
              .join(t('pairGap')),
          }),
    );

  /** Only the bracket for the title has names for its ranks. */
  function placingOf(row: Standing, matches: Match[]): string | undefined {
    const {rank, stage} = row;
    const third = matches.find(match => isThirdPlaceMatch(matches, match));
    if (!rank) {
      return status === 'running' ? t('stillIn') : undefined;
    }
    if (stage > Math.min(rules.playoffs.length, 1)) {
      return undefined;
    }
    return rank === 4 || third?.winnerTeamId === row.teamId
      ? t('place', {rank})
      : t('placing', {last: (rank - 1) * 2, context: String(rank) as '1'});
  }

  function tableOf(matches: [Match, ...Match[]]): Table {
    const [{stage, group}] = matches;
    const rows = standings.filter(
      row => row.stage === stage && row.group === group,
    );
    const table = {
      key: `${stage}-${group}`,
      title: words.group({stage, group}),
    };
    return hasTable(state, stage)
      ? {
          ...table,
          matches,
          layout: 'table',
          rows: rows.map(row => ({
            ...rowOf(row),
            qualifies:
              !stage && row.played > 0 && qualifiers.includes(row.teamId),
          })),
          notes: [
            ...(stage || !places ? [] : [words.qualifying(opening.length)]),
            ...tieNotes(rows),
          ],
        }
      : {
          ...table,
          matches,
          layout: 'ranking',
          rows: rows.map(row => ({
            ...rowOf(row),
            rank: row.rank && placesAbove(rules, stage) + row.rank,
            placing: placingOf(row, matches),
          })),
          notes: [],
        };
  }

  function finalTable(): Table {
    const stage = rules.playoffs.length;
    const entrants = placings.map(({teamId}) => ({teamId, stage, group: null}));
    const rows = recordsOf(entrants, state.matches, rules).map((row, index) => {
      const rank = Number(placings[index]?.rank);
      const isNamed = rank <= 2 && state.championTeamId;
      const context = String(rank) as '1';
      return {
        ...rowOf(row),
        rank,
        placing: isNamed ? t('placing', {context}) : undefined,
      };
    });
    const title = t('final');
    return {
      key: 'final',
      title,
      layout: 'ranking',
      rows,
      matches: [],
      notes: [],
    };
  }

  const tables = splitBy(state.matches, 'stage')
    .flatMap(matches => splitBy(matches, 'group'))
    .map(tableOf);
  return [
    ...(placings.length > 0 && tables.length > 1 ? [finalTable()] : []),
    // A play-off of one match, or one that hasn't started, has nothing to rank.
    ...tables.filter(({rows}) => rows.length > 2 || rows[0]?.stage === 0),
  ];
}
