// A tournament's plan and rules in plain words.
import {
  formatOf,
  hasSemiFinals,
  hasTable,
} from '@hitoase/contract/competition/formats';
import {groupSizes} from '@hitoase/contract/competition/league';
import {
  rankedPlaces,
  placesAbove,
} from '@hitoase/contract/competition/playoffs';
import {isHeadToHead, statisticOf} from '@hitoase/contract/competition/ranking';
import {canBeLevel, mostSets} from '@hitoase/contract/competition/results';
import type {Plan, Tiebreak} from '@hitoase/contract/competition/rules';
import {termsOf} from '@hitoase/contract/competition/sportRules';
import type {Language} from '@hitoase/contract/languages';
import type {Sport} from '@hitoase/contract/sports';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import {translator} from '../translator';

export interface RuleLine {
  topic: 'format' | 'scoring' | 'ranking';
  text: string;
}

export interface PlanWords {
  stage(stage: number): string;
  tiebreak(tiebreak: Tiebreak): string;
  /** "4", or "3–4". */
  between(least: number, most: number): string;
  /** The stages, as in "Group stage + Knockout stage". */
  outline(): string;
  /** Who goes on to each play-off. */
  qualifying(entrants: number): string;
  rules(entrants: number): RuleLine[];
}

export function planWords(
  plan: Plan & {sport: Sport},
  language: Language,
): PlanWords {
  const t = translator.getFixedT(language, 'translation', 'rules');
  const {rules} = plan;
  const {groups, playoffs, consolation, scoring, points} = rules;
  const terms = {...termsOf(plan)};
  const laterStages = range(1, playoffs.length + Number(consolation) + 1);
  const sentences = (...parts: Array<string | false | null | 0>): string =>
    compact(parts).join(t('sentenceGap'));

  function firstStage(entrants: number): string {
    const sizes = groupSizes(entrants, groups);
    const size = words.between(Math.min(...sizes), Math.max(...sizes));
    return hasTable(plan, 0)
      ? sentences(
          groups > 1 && t('groups', {groups, size}),
          rules.matchesEach
            ? t('partial', {count: rules.matchesEach})
            : t('allPlayAll'),
          rules.legs === 2 && t('twoLegs'),
        )
      : t('knockout');
  }

  function ranking(): string {
    const order = rules.tiebreaks.map(words.tiebreak);
    return sentences(
      t(canBeLevel(scoring) ? 'points' : 'pointsWithoutDraws', points),
      t('walkover', {
        ...terms,
        context: (mostSets(scoring) ? 'sets' : '') as 'sets',
        score: rules.walkoverScore,
      }),
      (points.forfeit ?? points.loss) !== points.loss && t('forfeit', points),
      t('order', {order: [...order, t('organiser')].join(' → ')}),
    );
  }

  // i18next's types allow only the contexts that exist; any other falls back.
  const words: PlanWords = {
    stage(stage) {
      const size = playoffs[stage - 1]?.size;
      const first = placesAbove(rules, stage) + 1;
      if (!size) {
        const opening = playoffs.length > 0 ? 'groups' : plan.format;
        return t(`stages.${stage === 0 ? opening : 'consolation'}`);
      }
      return t(`playoffs.${size === 2 ? 'match' : formatOf(plan, stage)}`, {
        context: String(first) as '1',
        first,
        last: first + size - 1,
      });
    },
    tiebreak(tiebreak) {
      const statistic = statisticOf(tiebreak);
      const name = t(`tiebreaks.${statistic}`, terms);
      return isHeadToHead(tiebreak) && statistic !== 'points'
        ? t('tiebreaks.amongTied', {name})
        : name;
    },
    between: (least, most) =>
      least === most ? String(most) : t('between', {least, most}),
    outline: () =>
      (playoffs.length > 1
        ? [words.stage(0), t('stages.placement')]
        : [0, ...laterStages].map(words.stage)
      ).join(t('plus')),
    qualifying(entrants) {
      const ranked = rankedPlaces(rules, entrants);
      const told = playoffs.map((_, index) => {
        const going = ranked.slice(
          placesAbove(rules, index + 1),
          placesAbove(rules, index + 2),
        );
        const places = Object.values(groupBy(going, 'place')).map(some => {
          const {place, rank} = some[0] ?? {};
          const all = ranked.filter(other => other.place === place);
          const part = rank === 1 ? 'best' : 'next';
          return t(`going.${some.length === all.length ? 'all' : part}`, {
            place,
            count: some.length,
          });
        });
        return t('goOn', {
          context: (groups > 1 ? 'groups' : '') as 'groups',
          places: places.join(t('listGap')),
          stage: words.stage(index + 1),
        });
      });
      return sentences(...told);
    },
    rules(entrants) {
      const tables = [0, ...laterStages].map(stage => hasTable(plan, stage));
      const format = sentences(
        firstStage(entrants),
        words.qualifying(entrants),
        rules.thirdPlace && hasSemiFinals(plan, entrants) && t('thirdPlace'),
        consolation && t('consolation'),
      );
      const scores = sentences(
        t(`scoring.${scoring.kind}`, {...terms, count: mostSets(scoring)}),
        tables.includes(false) && canBeLevel(scoring) && t('decider', terms),
      );
      return compact<RuleLine>([
        {topic: 'format', text: format},
        {topic: 'scoring', text: scores},
        tables.includes(true) && {topic: 'ranking', text: ranking()},
      ]);
    },
  };
  return words;
}
