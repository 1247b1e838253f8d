import {QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {useAction} from '../../src/hooks/useAction';
import {useRepeatable} from '../../src/hooks/useRepeatable';
import {ApiError} from '../../src/services/apiError';
import {queryClient} from '../../src/services/queryClient';
import {useConfirmation} from '../../src/store/confirmation';
import {useSession} from '../../src/store/session';

const wrapper = props => (
  <QueryClientProvider client={queryClient} {...props} />
);
const signIn = userId => useSession.setState({session: {userId}});

useConfirmation.subscribe(({answer}) => answer?.(true));

test.each([
  ['is sent again for its sender', 'aki', 2],
  ['is not sent as the next user', 'ren', 1],
])('a write that meets a server error %s', async (_, userByThen, sends) => {
  signIn('aki');
  const send = jest.fn().mockImplementationOnce(async () => {
    signIn(userByThen);
    throw new ApiError();
  });
  const {result} = renderHook(() => useAction(send), {wrapper});

  await act(() => Promise.allSettled([result.current.attempt()]));

  expect(send).toHaveBeenCalledTimes(sends);
});

const fail = code => Promise.reject(new ApiError({error: {code}}));

test.each([
  ['after a lost answer', 'unavailable', 'aki', undefined, 'done'],
  ['after a refusal', 'email-taken', 'aki', undefined, 'email-taken'],
  ['after a server error', 'server-error', 'aki', undefined, 'email-taken'],
  ['of mended input', 'unavailable', 'ren', undefined, 'done'],
  ['that fails its check', 'unavailable', 'aki', 'forbidden', 'email-taken'],
  ['whose check is lost', 'unavailable', 'aki', 'unavailable', 'unavailable'],
])('a refused repeat %s', async (_, first, input, check, outcome) => {
  const send = jest.fn(() => fail('email-taken'));
  send.mockImplementationOnce(() => fail(first));
  const verify = async () => (check ? fail(check) : 'done');
  const {result} = renderHook(() => useRepeatable(send, 'email-taken', verify));

  await expect(result.current('aki')).rejects.toThrow();

  expect(await result.current(input).catch(({code}) => code)).toBe(outcome);
});

test('with nothing to verify it by, a refusal of other input stands', async () => {
  const send = jest.fn(() => fail('not-found'));
  send.mockImplementationOnce(() => fail('unavailable'));
  const {result} = renderHook(() => useRepeatable(send, 'not-found'));

  await expect(result.current('aki')).rejects.toThrow();

  await expect(result.current('ren')).rejects.toThrow();
  await expect(result.current('aki')).resolves.toBeUndefined();
});
