import {QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {useAction} from '../../src/hooks/useAction';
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
