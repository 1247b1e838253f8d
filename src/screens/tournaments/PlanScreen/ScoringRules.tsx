import {hasTable} from '@hitoase/contract/competition/formats';
import {mostSets} from '@hitoase/contract/competition/results';
import type {Scoring} from '@hitoase/contract/competition/rules';
import {termsOf} from '@hitoase/contract/competition/sportRules';
import {SCORE_MAX, SETS_MAX} from '@hitoase/contract/matches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ChipChoice} from '../../../components/ChipChoice';
import {SectionHeader} from '../../../components/SectionHeader';
import {NumberRow} from '../components/rows';
import type {RuleProps} from './ruleProps';

const kinds = ['total', 'sets', 'rubbers'] as const;

const scoringOf = (kind: Scoring['kind'], sets = 3): Scoring =>
  kind === 'sets'
    ? {kind, bestOf: sets}
    : kind === 'rubbers'
      ? {kind, count: sets}
      : {kind};

export function ScoringRules({plan, onChange}: RuleProps): ReactNode {
  const {t} = useTranslation();
  const {rules} = plan;
  const {kind} = rules.scoring;
  const setWith = (scoring: Scoring): string =>
    termsOf({...plan, rules: {...rules, scoring}}).set;
  return (
    <View>
      <SectionHeader title={t('rules.topics.scoring')} />
      <Card rows>
        <View className="py-2">
          <ChipChoice
            label={t('rules.topics.scoring')}
            value={kind}
            options={kinds.map(value => ({
              value,
              label: t(`plan.scorings.${value}`, {
                set: setWith(scoringOf(value)),
              }),
            }))}
            onPick={picked => onChange({scoring: scoringOf(picked)})}
          />
        </View>
        {kind !== 'total' && (
          <NumberRow
            title={t('plan.mostSets', {set: setWith(rules.scoring)})}
            value={mostSets(rules.scoring)}
            min={1}
            max={SETS_MAX}
            step={kind === 'sets' ? 2 : 1}
            onChange={sets => onChange({scoring: scoringOf(kind, sets)})}
          />
        )}
        {hasTable(plan, 0) && (
          <NumberRow
            title={t('plan.walkoverScore')}
            value={rules.walkoverScore}
            min={0}
            max={SCORE_MAX}
            onChange={walkoverScore => onChange({walkoverScore})}
          />
        )}
      </Card>
    </View>
  );
}
