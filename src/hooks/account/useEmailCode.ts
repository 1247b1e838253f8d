import {accountsApi} from '../../services/accountsApi';
import {queryClient} from '../../services/queryClient';
import {useAction, type ActionOf} from '../useAction';
import {meKey} from './useMe';

export const useRequestEmailCode = (): ActionOf<
  typeof accountsApi.requestEmailCode
> => useAction(accountsApi.requestEmailCode);

export const useRequestEmailChange = (): ActionOf<
  typeof accountsApi.requestEmailChange
> => useAction(accountsApi.requestEmailChange);

export const useConfirmEmail = (): ActionOf<typeof accountsApi.confirmEmail> =>
  useAction(accountsApi.confirmEmail, user =>
    queryClient.setQueryData(meKey, user),
  );
