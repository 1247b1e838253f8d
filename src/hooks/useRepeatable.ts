import type {ErrorCode} from '@hitoase/contract/errors';
import {useRef} from 'react';
import {hasCode, isTransient} from '../services/apiError';

/**
 * For a write whose repeat the server refuses. When the same input got no answer
 * before, that refusal means that it worked, unless `verify` is refused too.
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
      if (isTransient(error)) {
        unanswered.current = sent;
      }
      if (unanswered.current !== sent || !hasCode(error, refusal)) {
        throw error;
      }
      // Without `verify`, `Verified` is void.
      return verify?.(input).catch((failure: unknown) => {
        throw isTransient(failure) ? failure : error;
      }) as Promise<Verified>;
    });
}
