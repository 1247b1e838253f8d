import {accountsApi} from '../../services/accountsApi';
import {useAction, type ActionOf} from '../useAction';
import {useRepeatable} from '../useRepeatable';

export const useChangePassword = (): ActionOf<
  typeof accountsApi.changePassword
> =>
  useAction(
    useRepeatable(accountsApi.changePassword, 'wrong-password', ({password}) =>
      accountsApi.changePassword({currentPassword: password, password}),
    ),
  );
