import {installDevice} from '../../src/device/device';
import {accountsApi} from '../../src/services/accountsApi';
import {currentSession, restoreSession} from '../../src/services/session';
import {answerRequests, createFakeDevice, session} from '../harness/renderApp';

const refusal = code => ({error: {code, message: code}});

/** Twenty requests meet an expired token; the refresh answers as given. */
async function rush(refreshAnswer) {
  installDevice(createFakeDevice());
  await restoreSession();
  const refresh = jest.fn(() => refreshAnswer);
  answerRequests(({url, headers}) => {
    if (url === '/auth/refresh') {
      return refresh();
    }
    return headers.Authorization === 'Bearer a2'
      ? {}
      : refusal('unauthenticated');
  });
  const results = await Promise.allSettled(
    Array.from({length: 20}, () => accountsApi.me()),
  );
  return {
    refreshes: refresh.mock.calls.length,
    outcomes: [...new Set(results.map(({status}) => status))],
  };
}

test('they share one refresh and stay signed in', async () => {
  const tokens = {accessToken: 'a2', refreshToken: 'r2'};

  expect(await rush(tokens)).toEqual({refreshes: 1, outcomes: ['fulfilled']});
  expect(currentSession()).toEqual({...session, ...tokens});
});

test('a refresh that fails for a passing reason signs nobody out', async () => {
  expect((await rush(refusal('unavailable'))).outcomes).toEqual(['rejected']);
  expect(currentSession()).toEqual(session);
});

test('a refused refresh leads to sign-in', async () => {
  expect((await rush(refusal('unauthenticated'))).refreshes).toBe(1);
  expect(currentSession()).toBeNull();
});
