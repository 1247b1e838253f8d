import {accountsApi} from '../../services/accountsApi';
import {hasCode} from '../../services/apiError';
import {useAction, type ActionOf} from '../useAction';
import {useRepeatable} from '../useRepeatable';

/**
 * Tests a password by changing it to itself: only the current one gets
 * `password-unchanged`.
 */
const assertIsCurrent: typeof accountsApi.changePassword = ({password}) =>
  accountsApi
    .changePassword({currentPassword: password, password})
    .catch((error: unknown) => {
      if (!hasCode(error, 'password-unchanged')) {
        throw error;
      }
    });

export const useChangePassword = (): ActionOf<
  typeof accountsApi.changePassword
> =>
  useAction(
    useRepeatable(
      accountsApi.changePassword,
      'wrong-password',
      assertIsCurrent,
    ),
  );
