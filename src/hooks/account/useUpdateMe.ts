import {accountsApi} from '../../services/accountsApi';
import {queryClient} from '../../services/queryClient';
import {useAction, type ActionOf} from '../useAction';
import {meKey} from './useMe';

export const useUpdateMe = (): ActionOf<typeof accountsApi.update> =>
  useAction(accountsApi.update, user => queryClient.setQueryData(meKey, user));
