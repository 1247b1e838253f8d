// How a tournament's matches are put into words.
import {hasTable} from '@hitoase/contract/competition/formats';
import {placesAbove} from '@hitoase/contract/competition/playoffs';
import {japanDay} from '@hitoase/contract/japanTime';
import type {Language} from '@hitoase/contract/languages';
import {isInPlay} from '@hitoase/contract/liveScores';
import {
  feederOf,
  isThirdPlaceMatch,
  roundCount,
  type Match,
  type PlaceSource,
  type Side,
} from '@hitoase/contract/matches';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import {dotted, formatDate} from '../formats';
import {translator} from '../translator';
import {planWords, type PlanWords} from './planWords';
import {dashed, liveText, scoreText, teamName} from './scores';
import {shortNames, widthOf} from './shortNames';

export interface TournamentWords extends PlanWords {
  /** "Group A", or the stage's name where it has no groups. */
  group(of: Pick<Match, 'stage' | 'group'>): string;
  /** Whether the timetable plays this league's rounds out of order, to give everyone a rest. */
  mixesRounds(stage: number): boolean;
  /** Its round within its stage: "Round 2", or "Semi-finals". Where rounds are mixed, the stage. */
  round(match: Match): string;
  /** A bracket's round, cut to head a narrow column: "SF". */
  shortRound(match: Match): string;
  /** Its round, with the group or stage where there are several. */
  phase(match: Match): string;
  /** With a width in Latin letters, the name is shortened but stays distinct. */
  name(teamId: string | null, width?: number): string;
  /** The team, or where it will come from: "Winner of match 3". */
  side(match: Match, side: Side, width?: number): string;
  title(match: Match): string | null;
  time(match: Match): string | null;
  court(match: Match): string | null;
  referee(match: Match, width?: number): string | null;
  /** How it ended, with its sets, or the winner where the score doesn't tell. */
  ending(match: Match): string | null;
  /** "In play", or the last score if it has gone stale. Null without a live score. */
  playState(match: Match, now: number): string | null;
  /** The title, then when and where it is played, or else how it ended. A second line is the referee's. */
  caption(match: Match, options?: {twoLines?: boolean}): string;
  /** The teams, the score and the caption, for a screen reader. */
  summary(match: Match): string;
  progress(): {stage: string; played: string; share: number};
}

const GROUP_LETTERS = 'ABCDEFGHIJKLMNOP';

/** Goes by how many of a league's matches are done, as a timetable may mix its rounds. */
function roundReached(matches: Match[]): number {
  const rounds = sortBy(matches.map(({round}) => round));
  const done = matches.filter(({status}) => status === 'done');
  return Number(rounds[done.length] ?? rounds.at(-1));
}

export function tournamentWords(
  state: TournamentState,
  language: Language,
  today: string,
): TournamentWords {
  const t = translator.getFixedT(language, 'translation', 'fixtures');
  const {status, matches, rules} = state;
  const roundsOf = memoize((stage: number) =>
    roundCount(matches.filter(match => match.stage === stage)),
  );
  const teamsLeft = ({stage, round}: Match): number =>
    2 ** (roundsOf(stage) - round + 1);
  const names = state.entries.map(entry => entry.teamName);
  const namesAt = memoize((width: number) => shortNames(names, width));
  // Hundreds of matches share a few times and courts.
  const timeName = memoize((startsAt: string) =>
    formatDate(
      startsAt,
      japanDay(startsAt) === today ? 'time' : 'dayTime',
      language,
    ),
  );
  const courtName = memoize((court: number) => t('court', {court}));
  const inGroups = ({stage}: {stage: number}): boolean =>
    stage === 0 && rules.groups > 1;

  // i18next's types allow only the contexts that exist; any other falls back.
  const placeName = ({place, group, rank}: PlaceSource): string =>
    rank
      ? t('rankedPlace', {
          context: String(rank) as '1',
          rank,
          placed: t('placed', {context: String(place) as '1', place}),
        })
      : t('groupPlace', {group: words.group({stage: 0, group}), place});

  const words: TournamentWords = {
    ...planWords(state, language),
    group: of =>
      inGroups(of)
        ? t('group', {letter: GROUP_LETTERS[Number(of.group)]})
        : words.stage(of.stage),
    mixesRounds: memoize((stage: number) => {
      const timed = matches.filter(one => one.stage === stage && one.startsAt);
      const rounds = sortBy(timed, 'startsAt', 'round').map(({round}) => round);
      return hasTable(state, stage) && !isEqual(rounds, sortBy(rounds));
    }),
    round(match) {
      const {stage, round} = match;
      const teams = teamsLeft(match);
      const first =
        placesAbove(rules, stage) + (isThirdPlaceMatch(matches, match) ? 3 : 1);
      if (hasTable(state, stage)) {
        return words.mixesRounds(stage)
          ? words.stage(stage)
          : t('round', {round});
      }
      return teams === 2 && first > 1
        ? t('placeMatch', {first})
        : t('stage', {round, teams, context: String(teams) as '2'});
    },
    shortRound(match) {
      const teams = teamsLeft(match);
      const context = String(teams) as '2';
      return t('shortStage', {round: match.round, teams, context});
    },
    phase(match) {
      const {stage} = match;
      const isOneMatch = rules.playoffs[stage - 1]?.size === 2;
      const isAside =
        stage > 0 && (stage > 1 || rules.consolation || hasTable(state, stage));
      return isOneMatch || words.mixesRounds(stage)
        ? words.group(match)
        : dotted(
            (inGroups(match) || isAside) && words.group(match),
            words.round(match),
          );
    },
    name(teamId, width = Infinity) {
      const name = teamName(state, teamId);
      return widthOf(name) > width
        ? String(namesAt(width)[names.indexOf(name)])
        : name;
    },
    side(match, side, width) {
      const teamId = match[`${side}TeamId`];
      const source = teamId ? null : match[`${side}Source`];
      const feeder = feederOf(matches, match, side);
      if (source?.kind === 'place') {
        return placeName(source);
      }
      if (source && feeder?.outcome === 'bye') {
        return words.side(feeder, 'home', width);
      }
      if (!source || source.kind === 'seed' || feeder?.status !== 'scheduled') {
        return words.name(teamId, width);
      }
      return source.onlySide
        ? t('ifBeaten', {team: words.side(feeder, source.onlySide)})
        : t(`${source.kind}Of`, {number: feeder.number});
    },
    title: ({number}) => (number ? t('match', {number}) : null),
    time: ({startsAt}) => startsAt && timeName(startsAt),
    court: ({court}) => (court ? courtName(court) : null),
    referee: ({refereeTeamId}, width) =>
      refereeTeamId && t('referee', {team: words.name(refereeTeamId, width)}),
    ending({annulled, decider, outcome, sets, winnerTeamId}) {
      const how =
        (annulled ? 'annulled' : (decider?.method ?? outcome)) ??
        (status === 'cancelled' ? status : null);
      return how === 'played' && sets
        ? sets.map(dashed).join(', ')
        : how && t(`outcomes.${how}`, {winner: teamName(state, winnerTeamId)});
    },
    playState: (match, now) =>
      match.live &&
      (isInPlay(match, now)
        ? t('inPlay')
        : t('leftInPlay', {score: liveText(match.live)})),
    caption(match, {twoLines} = {}) {
      const ending = words.ending(match);
      const referee = !ending && words.referee(match, twoLines ? 34 : 20);
      const facts = dotted(
        inGroups(match) && words.group(match),
        words.title(match),
        ending ?? dotted(words.time(match), words.court(match)),
      );
      return referee && twoLines
        ? `${facts}\n${referee}`
        : dotted(facts, referee);
    },
    summary: match =>
      dotted(
        `${words.side(match, 'home')} ${match.live ? liveText(match.live) : scoreText(match)} ${words.side(match, 'away')}`,
        words.caption(match),
      ),
    progress() {
      const counted = sortBy(
        matches.filter(({outcome}) => outcome !== 'bye' && outcome !== 'void'),
        'number',
      );
      const left = counted.filter(match => match.status === 'scheduled');
      const total = counted.length;
      const played = total - left.length;
      const current = left[0] ?? counted.at(-1);
      const stageOf = (match: Match): string =>
        hasTable(state, match.stage)
          ? dotted(
              rules.playoffs.length > 0 && words.stage(match.stage),
              t('roundOf', {
                round: roundReached(
                  counted.filter(({stage}) => stage === match.stage),
                ),
                rounds: roundsOf(match.stage),
              }),
            )
          : words.phase(match);
      return {
        stage: current ? stageOf(current) : '',
        played: t('playedOf', {played, total}),
        share: total && played / total,
      };
    },
  };
  return words;
}
