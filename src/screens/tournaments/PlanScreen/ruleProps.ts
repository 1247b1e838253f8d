import type {Plan, Rules} from '@hitoase/contract/competition/rules';
import type {Sport} from '@hitoase/contract/sports';

/** What each part of the plan's editor is given. */
export interface RuleProps {
  plan: Plan & {sport: Sport};
  onChange: (changes: Partial<Rules>) => void;
}
