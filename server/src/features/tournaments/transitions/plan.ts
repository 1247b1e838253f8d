import {fitProblem} from '@hitoase/contract/competition/fit';
import {formats} from '@hitoase/contract/competition/formats';
import {
  DEFAULT_RULES,
  type Plan,
  type Rules,
} from '@hitoase/contract/competition/rules';
import {keysOf} from '@hitoase/contract/keysOf';
import type {TournamentFields} from '@hitoase/contract/tournaments';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import range from 'lodash/range';
import {Refusal} from '../../../platform/refusal';
import {assertNoProblem} from './guards';

/**
 * Applies changes to the rules. Refuses rules that the format lacks, or that no
 * number of entrants could play.
 */
export function mergeRules(
  {
    format,
    maxTeams,
    rules: changes,
  }: Pick<TournamentFields, 'format' | 'maxTeams' | 'rules'>,
  before = DEFAULT_RULES,
): Rules {
  const {unusedRules} = formats[format];
  const rules = {...before, ...pick(DEFAULT_RULES, unusedRules), ...changes};
  const rule = unusedRules.find(
    name => !isEqual(rules[name], DEFAULT_RULES[name]),
  );
  if (rule) {
    throw new Refusal('rule-not-for-format', {field: 'rules', words: {rule}});
  }
  if (range(2, maxTeams).every(entrants => fitProblem(rules, entrants))) {
    assertNoProblem(fitProblem(rules, maxTeams));
  }
  return rules;
}

/** The draw fixes the plan, but ranking rules can change while a table is open. */
export function assertPlanCanChange(state: TournamentState, plan: Plan): void {
  const changed = keysOf(plan.rules).filter(
    name => !isEqual(plan.rules[name], state.rules[name]),
  );
  if (state.status === 'entry') {
    return;
  }
  if (plan.format !== state.format) {
    throw new Refusal('fixed-by-draw', {field: 'format'});
  }
  if (changed.some(name => name !== 'points' && name !== 'tiebreaks')) {
    throw new Refusal('fixed-by-draw', {field: 'rules'});
  }
  if (changed[0] && (state.playoffsStarted || state.status !== 'running')) {
    throw new Refusal('ranking-fixed', {field: 'rules'});
  }
}
