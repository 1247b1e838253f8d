import {
  errorStatuses,
  type ErrorBody,
  type ErrorCode,
} from '@hitoase/contract/errors';
import {translator} from '../../translations/translator';

/** A call that failed, with words to show. Without a body, no answer came. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fields: Record<string, string>;

  constructor(body?: Partial<ErrorBody>) {
    super(body?.error?.message ?? translator.t('errors.unavailable'));
    this.code = body?.error?.code ?? 'unavailable';
    this.fields = body?.error?.fields ?? {};
  }
}

export const hasCode = (error: unknown, ...codes: ErrorCode[]): boolean =>
  error instanceof ApiError && codes.includes(error.code);

/** A server error or a timeout, which the same call may get past. */
export const isTransient = (error: unknown): error is ApiError =>
  error instanceof ApiError && errorStatuses[error.code] >= 500;
