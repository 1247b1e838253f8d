import {
  errorStatuses,
  type ErrorBody,
  type ErrorCode,
} from '@hitoase/contract/errors';
import type {Language} from '@hitoase/contract/languages';
import type {Logger} from 'pino';
import {ZodError} from 'zod';
import {describeIssue, translator} from '../../../translations/translator';

interface RefusalDetails {
  /** The input that a form should mark. */
  field?: string;
  /** Values for the placeholders in the message. */
  words?: Record<string, string | number>;
  /** Picks a variant of the message, if it has one. */
  context?: string;
  cause?: unknown;
}

/** An expected error, with a code and a message for the user. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code, {cause: details.cause});
  }
}

/** Turns any error into a translated answer, and logs those that are our fault. */
export function explain(
  error: unknown,
  language: Language,
  log: Logger,
): ErrorBody {
  const t = translator.getFixedT(language);
  if (error instanceof ZodError) {
    const fields: Record<string, string> = {};
    for (const {path, message} of error.issues) {
      fields[String(path[0] ?? 'body')] ??= describeIssue(t, message);
    }
    const problems = Object.entries(fields)
      .map(problem => problem.join(': '))
      .join(' ');
    const message = t('errors.invalid-input', {problems});
    return {error: {code: 'invalid-input', message, fields}};
  }

  const {code, details} =
    error instanceof Refusal ? error : new Refusal('server-error');
  if (errorStatuses[code] >= 500) {
    log.error({err: error}, 'request failed');
  }
  const message = t(`errors.${code}`, {
    context: details.context,
    replace: details.words,
  });
  const fields = details.field ? {[details.field]: message} : undefined;
  return {error: {code, message, fields}};
}
