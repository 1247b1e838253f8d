import type {z} from 'zod';

/** What the word check found, as its list spells it. */
export interface Listed {
  cause: 'word' | 'host';
  match: string;
}

type FindListed = (text: string) => Listed | undefined;

const issues = {word: 'listedWord', host: 'listedHost'};

// A module variable, because zod can't pass a value to a refinement. Only the
// server sets it, since only the server has the word list.
let findListed: FindListed | undefined;

/** Marks a field that strangers read. The server refuses a listed word in it. */
export const publicText = <Field extends z.ZodType<string | null | undefined>>(
  field: Field,
): Field =>
  field.superRefine((value, context) => {
    const listed = value && findListed?.(value);
    if (listed) {
      context.addIssue(`${issues[listed.cause]}:${listed.match}`);
    }
  });

/** Parses an input, with the word check on each of its public fields. */
export function parseWithWordCheck<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  check: FindListed,
): z.output<Schema> {
  findListed = check;
  try {
    return schema.parse(input);
  } finally {
    findListed = undefined;
  }
}
