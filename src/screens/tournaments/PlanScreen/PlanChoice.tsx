import {hasSemiFinals, hasTable} from '@hitoase/contract/competition/formats';
import {commonPlans, sameStages} from '@hitoase/contract/competition/plans';
import {DEFAULT_RULES, type Plan} from '@hitoase/contract/competition/rules';
import {
  scoringRules,
  usualRules,
} from '@hitoase/contract/competition/sportRules';
import {entrantsOf, type Tournament} from '@hitoase/contract/tournamentState';
import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {Card} from '../../../components/Card';
import {PlanFitWarning} from '../components/PlanFitWarning';
import {RuleRows} from '../components/RuleRows';
import {DayRow} from './DayRow';
import {PlanCard} from './PlanCard';
import {RankingRules} from './RankingRules';
import {ToggleRow} from '../components/rows';
import type {RuleProps} from './ruleProps';
import {ScoringRules} from './ScoringRules';
import {StageRules} from './StageRules';

interface Props extends RuleProps {
  tournament: Tournament;
  onChoose: (plan: Plan) => void;
}

/** A few plans as cards, two switches, and the rest behind Customise. */
export function PlanChoice({tournament, onChoose, ...props}: Props): ReactNode {
  const {t} = useTranslation();
  const {plan, onChange} = props;
  const {maxTeams, sport} = tournament;
  const accepted = entrantsOf(tournament).length;
  const [entrants, setEntrants] = useState(accepted < 2 ? maxTeams : accepted);
  const plans = useMemo(() => commonPlans(entrants), [entrants]);
  const chosen = plans.find(one => sameStages(one, plan));
  const [customising, setCustomising] = useState(!chosen);
  const scoring = pick(plan.rules, scoringRules);
  const usual = usualRules[sport];

  return (
    <>
      <DayRow entrants={entrants} maxTeams={maxTeams} onChange={setEntrants} />
      <View role="radiogroup" aria-label={t('plan.title')} className="gap-2.5">
        {plans.map(one => (
          <PlanCard
            key={one.name}
            name={one.name}
            plan={one === chosen ? plan : {...one, sport}}
            entrants={entrants}
            chosen={one === chosen}
            onPress={() =>
              one !== chosen &&
              onChoose({format: one.format, rules: {...one.rules, ...scoring}})
            }
          />
        ))}
        {!chosen && (
          <PlanCard chosen name="custom" plan={plan} entrants={entrants} />
        )}
      </View>
      <PlanFitWarning plan={plan} entrants={entrants} onUse={onChange} />
      <Card rows>
        {hasSemiFinals(plan, entrants) && (
          <ToggleRow
            title={t('plan.thirdPlace')}
            on={plan.rules.thirdPlace}
            onChange={thirdPlace => onChange({thirdPlace})}
          />
        )}
        {usual && (
          <ToggleRow
            title={t('plan.usual', {sport: t(`sports.${sport}`)})}
            on={isEqual(scoring, usual)}
            onChange={on =>
              onChange(on ? usual : pick(DEFAULT_RULES, scoringRules))
            }
          />
        )}
        <RuleRows plan={plan} entrants={entrants} />
      </Card>
      {customising ? (
        <>
          <StageRules {...props} entrants={entrants} />
          <ScoringRules {...props} />
          {hasTable(plan, 0) && <RankingRules {...props} />}
        </>
      ) : (
        <ActionButton
          compact
          variant="outline"
          icon={Setting4}
          label={t('plan.customise')}
          onPress={() => setCustomising(true)}
        />
      )}
    </>
  );
}
