import {accountsApi} from '../../services/accountsApi';
import {useAction, type ActionOf} from '../useAction';
import {useRepeatable} from '../useRepeatable';

export const useRequestReset = (): ActionOf<typeof accountsApi.requestReset> =>
  useAction(accountsApi.requestReset);

export const useConfirmReset = (): ActionOf<typeof accountsApi.confirmReset> =>
  useAction(
    useRepeatable(accountsApi.confirmReset, 'reset-code-wrong', async form => {
      await accountsApi.signIn(form);
    }),
  );
