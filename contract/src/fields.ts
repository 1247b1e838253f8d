import {countGraphemes} from 'unicode-segmenter/grapheme';
import {z} from 'zod';
import {cleanText} from './cleanText';

// An issue's message is a key under `issues` in translations/, with its limit
// after a colon, so that forms and the server word it the same way.
z.config({
  customError: ({input}) =>
    input === undefined || input === null || input === ''
      ? 'required'
      : 'invalid',
});

/** The longest emoji takes 15 UTF-16 units; stacked accents have no end. */
const UNITS_PER_CHARACTER = 16;
const NUL_OR_HALF_CHARACTER = /[\0\ud800-\udfff]/u;
const TYPED_NUMBER_MAX = 64;
const PLAIN_OR_GROUPED_DIGITS = /^-?(\d+|\d{1,3}(,\d{3})+)$/;
// Looser than RFC 5322: old Japanese carrier addresses hold ".." and ".@".
const EMAIL_ADDRESS = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

export const countCharacters = (value: string): number => countGraphemes(value);

const storable = (max: number): z.ZodString =>
  z
    .string()
    .max(max * UNITS_PER_CHARACTER, {error: `tooLong:${max}`, abort: true})
    .refine(value => !NUL_OR_HALF_CHARACTER.test(value), {
      error: 'forbiddenCharacter',
      abort: true,
    });

const sized = (schema: z.ZodString, min: number, max: number): z.ZodString =>
  schema.superRefine((value, context) => {
    const length = countCharacters(value);
    if (length < min) {
      context.addIssue(length === 0 ? 'required' : `tooShort:${min}`);
    } else if (length > max) {
      context.addIssue(`tooLong:${max}`);
    }
  });

const halfWidth = (value: string): string => cleanText(value, 'NFKC');

interface TextRules {
  min?: number;
  max: number;
  multiline?: boolean;
}

export const text = ({min = 1, max, multiline}: TextRules): z.ZodString =>
  sized(
    storable(max).overwrite(value =>
      multiline
        ? cleanText(value, 'NFC')
        : cleanText(value, 'NFC').replace(/[\t\n]/g, ' '),
    ),
    min,
    max,
  );

/** Text that may be left out; blank becomes null. */
export const optionalText = (
  rules: Omit<TextRules, 'min'>,
): z.ZodOptional<z.ZodType<string | null, string | null>> =>
  text({...rules, min: 0})
    .transform(value => value || null)
    .nullish();

/** Takes 1500 as well as "１，５００", "¥1,500" and "1500円". */
export const wholeNumber = (
  min: number,
  max: number,
): z.ZodType<number, number | string> =>
  z.union([z.number(), z.string()]).transform((value, context) => {
    if (String(value).length > TYPED_NUMBER_MAX) {
      context.addIssue('notWholeNumber');
      return z.NEVER;
    }
    const digits = halfWidth(String(value))
      .replace(/^[¥\\]|[円人名]$/g, '')
      .trim();
    const number = Number(digits.replaceAll(',', ''));
    if (!PLAIN_OR_GROUPED_DIGITS.test(digits)) {
      context.addIssue(digits ? 'notWholeNumber' : 'required');
    } else if (number < min) {
      context.addIssue(`tooSmall:${min}`);
    } else if (number > max) {
      context.addIssue(`tooLarge:${max}`);
    }
    return number;
  });

/** A number that may be left out; blank becomes null. */
export const optionalNumber = (
  schema: z.ZodType<number, number | string>,
): z.ZodOptional<z.ZodType<number | null, number | string | null>> =>
  z
    .union([z.number(), z.string().trim()])
    .transform(typed => (typed === '' ? null : typed))
    .pipe(schema.nullable())
    .nullish();

/** A code that people copy or read out: case, width and gaps don't matter. */
export const typedCode = storable(32).overwrite(value =>
  halfWidth(value).replace(/[\s-]/g, '').toUpperCase(),
);

export const email = sized(
  storable(254).overwrite(value => halfWidth(value).toLowerCase()),
  1,
  254,
).regex(EMAIL_ADDRESS, 'notEmail');

export const password = (min: number): z.ZodString =>
  sized(storable(128).normalize('NFKC'), min, 128);

/** Checks the length first, so that a huge list doesn't give an error per item. */
export const listOf = <Item extends z.ZodType>(
  item: Item,
  max: number,
): z.ZodType<Array<z.output<Item>>, Array<z.input<Item>>> =>
  z
    .custom<Array<z.input<Item>>>()
    .refine(list => !Array.isArray(list) || list.length <= max, {
      error: `tooManyItems:${max}`,
      abort: true,
    })
    .pipe(z.array(item));

export const id = z.guid('notId').toLowerCase();
export const byId = z.object({id});

/** What makes a create safe to send again. */
export const retryFields = {
  clientId: id.optional(),
  /** Rises with each try, so that one that arrives late can't undo a later one. */
  attempt: wholeNumber(1, 1_000_000).optional(),
};

const SUPPORTED_YEARS = /^2\d{3}-/;
export const instant = z
  .string()
  // ISO 8601 lets the seconds, and the offset's colon, be left out.
  .overwrite(value =>
    value
      .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
      .replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(z.iso.datetime({offset: true}).regex(SUPPORTED_YEARS))
  .transform(value => new Date(value).toISOString());
/** A calendar day in Japan, as 2027-01-31. */
export const day = z.iso.date().regex(SUPPORTED_YEARS);

export const flag = z.union([z.boolean(), z.stringbool()]);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** The cursor of a list ordered by time: the last row's time and id. */
export const timeCursor = z
  .string()
  .transform(value => value.split('_'))
  .pipe(z.tuple([instant, id]))
  .optional();
export type TimeCursor = z.output<typeof timeCursor>;
