import {accountsApi} from '../../services/accountsApi';
import {useAction, type ActionOf} from '../useAction';

export const useChangePassword = (): ActionOf<
  typeof accountsApi.changePassword
> => useAction(accountsApi.changePassword);
