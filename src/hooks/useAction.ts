import {useMutation} from '@tanstack/react-query';
import {translator} from '../../translations/translator';
import {hasCode, isTransient} from '../services/apiError';
import {queryClient} from '../services/queryClient';
import {currentSession} from '../services/session';
import {askToConfirm, type Question} from '../store/confirmation';
import {popToast} from '../utils/toast';

export interface Action<Input, Result = unknown> {
  /** For buttons: a refusal is shown as a toast. */
  run: (input: Input, onDone?: (result: Result) => void) => void;
  confirmThenRun: (
    question: Question,
    input: Input,
    onDone?: (result: Result) => void,
  ) => void;
  /** For forms, which show a refusal themselves. */
  attempt: (input: Input) => Promise<Result>;
  pending: boolean;
}

/** The action that wraps one function of an API. */
export type ActionOf<Send extends (input: never) => Promise<unknown>> = Action<
  Parameters<Send>[0],
  Awaited<ReturnType<Send>>
>;

const describeFailure = (error: Error): Pick<Question, 'title' | 'message'> =>
  hasCode(error, 'unavailable')
    ? {
        title: translator.t('states.unanswered'),
        message: translator.t('states.unansweredMessage'),
      }
    : {title: translator.t('states.failed'), message: error.message};

async function withRetryPrompt<Result>(
  send: () => Promise<Result>,
): Promise<Result> {
  const senderId = currentSession()?.userId;
  try {
    return await send();
  } catch (error) {
    const again =
      isTransient(error) &&
      // After a sign-out, it would be sent as nobody, or as the next user.
      currentSession()?.userId === senderId &&
      (await askToConfirm({
        ...describeFailure(error),
        action: translator.t('actions.retry'),
        needsNetwork: true,
      }));
    if (!again) {
      throw error;
    }
    return withRetryPrompt(send);
  }
}

/** A write. A server error or a timeout offers to try it again. */
export function useAction<Input, Result>(
  send: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => unknown,
): Action<Input, Result> {
  const {mutateAsync, isPending} = useMutation({
    mutationFn: (input: Input) => withRetryPrompt(() => send(input)),
    onSuccess,
    onError(error) {
      // With no answer, the write may have happened all the same.
      if (hasCode(error, 'unavailable')) {
        void queryClient.invalidateQueries();
      }
    },
  });
  const run: Action<Input, Result>['run'] = (input, onDone) => {
    mutateAsync(input).then(onDone, (error: Error) => {
      // A transient error is already shown by the retry prompt.
      if (!isTransient(error)) {
        popToast(error.message, 'error');
      }
    });
  };
  return {
    run,
    confirmThenRun: (question, input, onDone) =>
      void askToConfirm({needsNetwork: true, ...question}).then(
        yes => yes && run(input, onDone),
      ),
    attempt: input => mutateAsync(input),
    pending: isPending,
  };
}
