import {decisions} from '../images/verdicts';

/** What came of a decision. Their words are `console.outcomes.<outcome>`. */
export const outcomes = [
  ...decisions,
  'approve-unseen',
  'late',
  'hide',
  'hide-replaced',
  'hide-late',
  'reset-name',
  'reset-name-late',
  'warn',
  'suspend',
  'suspend-late',
  'record-late',
  'dismiss',
  'resolved',
  'decided',
  'undone',
  'undone-unseen',
  'lifted',
  'not-in-force',
] as const;
export type Outcome = (typeof outcomes)[number];
