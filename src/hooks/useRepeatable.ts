import type {ErrorCode} from '@hitoase/contract/errors';
import {useRef} from 'react';
import {hasCode, isTransient} from '../services/apiError';

/**
 * For a write whose repeat the server refuses. If the same input got no answer
 * before, that refusal counts as success. Pass `verify` when the refusal alone
 * doesn't prove that the write happened; it must throw if it didn't. With
 * `verify`, the input may differ between the tries.
 */
export function useRepeatable<Input, Result, Verified = void>(
  send: (input: Input) => Promise<Result>,
  refusal: ErrorCode,
  verify?: (input: Input) => Promise<Verified>,
): (input: Input) => Promise<Result | Verified> {
  const unanswered = useRef<string>(undefined);
  return input =>
    send(input).catch((error: unknown) => {
      const sent = JSON.stringify(input);
      if (hasCode(error, 'unavailable')) {
        unanswered.current = sent;
      }
      const isRepeat = verify
        ? unanswered.current !== undefined
        : unanswered.current === sent;
      if (!isRepeat || !hasCode(error, refusal)) {
        throw error;
      }
      // Without `verify`, `Verified` is void.
      return verify?.(input).catch((failure: unknown) => {
        throw isTransient(failure) ? failure : error;
      }) as Promise<Verified>;
    });
}
