import {accountsApi} from '../../services/accountsApi';
import {useAction, type ActionOf} from '../useAction';

export const useRequestReset = (): ActionOf<typeof accountsApi.requestReset> =>
  useAction(accountsApi.requestReset);

export const useConfirmReset = (): ActionOf<typeof accountsApi.confirmReset> =>
  useAction(accountsApi.confirmReset);
