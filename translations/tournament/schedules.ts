import {hasTable} from '@hitoase/contract/competition/formats';
import type {Language} from '@hitoase/contract/languages';
import {
  isThirdPlaceMatch,
  teamsOf,
  type Match,
} from '@hitoase/contract/matches';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {translator} from '../translator';
import {teamName} from './scores';
import type {TournamentWords} from './words';

export interface Round {
  title: string;
  /** Only a bracket's rounds have one. */
  shortTitle?: string;
  /** Names the one entrant that has no match in this round of a league. */
  resting?: string;
  matches: Match[];
}

/** The matches of one stage, or of all the play-offs that are one match each. */
export interface Schedule {
  key: string;
  title: string;
  layout: 'list' | 'bracket';
  rounds: Round[];
  /** Its timetable mixes the rounds, so `rounds` holds the hours of play. */
  isByHour?: boolean;
  /** Shown beside the bracket, and not in any of its rounds. */
  thirdPlace?: Match;
}

type NonEmptyMatches = [Match, ...Match[]];

export const splitBy = (
  matches: Match[],
  key: keyof Match,
): NonEmptyMatches[] =>
  Object.values(groupBy(matches, key)) as NonEmptyMatches[];

export function schedulesOf(
  state: TournamentState,
  words: TournamentWords,
  language: Language,
): Schedule[] {
  const t = translator.getFixedT(language);

  const byHour = (matches: Match[]): Round[] =>
    Object.values(
      groupBy(
        sortBy(matches, 'startsAt', 'court'),
        ({startsAt}) => startsAt?.split(':')[0],
      ),
    ).map(some => ({
      title: words.time(some[0] as Match) ?? t('fixtures.untimed'),
      matches: some,
    }));

  function scheduleOf(matches: NonEmptyMatches): Schedule {
    const [{stage}] = matches;
    const isList = hasTable(state, stage);
    const isByHour = words.mixesRounds(stage);
    const entrants = isList ? uniq(matches.flatMap(teamsOf)) : [];
    const [[thirdPlace], rest] = partition(matches, match =>
      isThirdPlaceMatch(matches, match),
    );
    const rounds = splitBy(rest, 'round').map(round => {
      const [idle, another] = difference(entrants, round.flatMap(teamsOf));
      return {
        title: words.round(round[0]),
        shortTitle: isList ? undefined : words.shortRound(round[0]),
        resting:
          idle && !another
            ? t('fixtures.resting', {team: teamName(state, idle)})
            : undefined,
        matches: isList ? sortBy(round, 'startsAt', 'court') : round,
      };
    });
    return {
      key: String(stage),
      title: words.stage(stage),
      layout: isList ? 'list' : 'bracket',
      rounds: isByHour ? byHour(matches) : rounds,
      isByHour,
      thirdPlace,
    };
  }

  const [singles, stages] = partition(
    splitBy(state.matches, 'stage'),
    ([{stage}, second]) => stage > 0 && !second,
  );
  const rounds = singles.map(matches => ({
    title: words.stage(matches[0].stage),
    matches,
  }));
  const title = rounds[1] ? t('rules.stages.placement') : rounds[0]?.title;
  return [
    ...stages.map(scheduleOf),
    ...(title ? [{key: 'single', title, layout: 'list', rounds} as const] : []),
  ];
}
