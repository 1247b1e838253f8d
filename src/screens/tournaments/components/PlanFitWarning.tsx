import {fitProblem, nearestFit} from '@hitoase/contract/competition/fit';
import type {Plan, Rules} from '@hitoase/contract/competition/rules';
import type {Sport} from '@hitoase/contract/sports';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components/ActionButton';
import {Card} from '../../../components/Card';
import {Typography} from '../../../components/Typography';
import {usePlanWords} from '../../../hooks/tournaments/useTournamentView';

interface Props {
  plan: Plan & {sport: Sport};
  entrants: number;
  pending?: boolean;
  onUse: (rules: Rules) => void;
}

/** Says why a plan doesn't fit the entrants, if so, and offers the nearest that does. */
export function PlanFitWarning({
  plan,
  entrants,
  pending,
  onUse,
}: Props): ReactNode {
  const {t} = useTranslation();
  const problem = fitProblem(plan.rules, entrants);
  const rules = nearestFit(plan.rules, entrants);
  const words = usePlanWords({...plan, rules});
  return (
    problem && (
      <Card role="alert" className="gap-2">
        <Typography variant="subheading" tone="warning">
          {t('plan.misfit')}
        </Typography>
        <Typography>
          {t(`errors.${problem.code}`, {replace: problem.words})}
        </Typography>
        <Typography tone="soft">
          {t('plan.nearest', {format: words.rules(entrants)[0]?.text})}
        </Typography>
        <ActionButton
          compact
          variant="accent"
          label={t('plan.useNearest')}
          pending={pending}
          onPress={() => onUse(rules)}
        />
      </Card>
    )
  );
}
