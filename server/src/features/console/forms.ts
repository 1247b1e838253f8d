import {NICKNAME_MAX} from '@hitoase/contract/accounts';
import {
  byId,
  flag,
  optionalText,
  text,
  timeCursor,
} from '@hitoase/contract/fields';
import {z} from 'zod';
import {decisions} from '../images/verdicts';
import {rulings} from './measures';

export const NOTE_MAX = 1000;

export const listQuery = z.object({
  cursor: timeCursor,
  nickname: text({min: 0, max: NICKNAME_MAX}).default(''),
  inForce: flag.default(false),
  /** What came of the decision that led to this page. */
  outcome: z
    .enum([
      ...decisions,
      ...rulings,
      'undone',
      'late',
      'decided',
      'not-in-force',
    ])
    .optional(),
});

export const notedForm = byId.extend({
  note: optionalText({max: NOTE_MAX, multiline: true}),
});
