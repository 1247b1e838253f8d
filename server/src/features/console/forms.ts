import {NICKNAME_MAX} from '@hitoase/contract/accounts';
import {
  byId,
  flag,
  optionalText,
  text,
  timeCursor,
} from '@hitoase/contract/fields';
import {z} from 'zod';

export const NOTE_MAX = 1000;

/** A field that a form or an address may give any number of times. */
export const repeated = <Item>(
  item: z.ZodType<Item>,
  {min = 0, max = 100} = {},
): z.ZodType<Item[]> =>
  z.preprocess(
    (value = []) => [value].flat(),
    z.array(item).min(min, 'required').max(max),
  );

const withBack = z.object({
  back: z.string().regex(/^\/console(\/[\w-]+)+(\?\S*)?$/),
});

/** The page that a form or a query asks to go back to, if it is one of the console's. */
export const returnPathOf = (fields: unknown): string | undefined =>
  withBack.safeParse(fields).data?.back;

export const listQuery = z.object({
  cursor: timeCursor,
  nickname: text({min: 0, max: NICKNAME_MAX}).default(''),
  inForce: flag.default(false),
});

export const notedForm = byId.extend({
  note: optionalText({max: NOTE_MAX, multiline: true}),
});
