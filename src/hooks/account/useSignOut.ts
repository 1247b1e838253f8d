import {signOut} from '../../services/signOut';
import {useAction, type Action} from '../useAction';

export const useSignOut = (): Action<void> => useAction(signOut);
