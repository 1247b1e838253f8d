import {chatApi} from '../../services/chatApi';
import {notificationSettingsKey} from '../../services/notifications';
import {queryClient} from '../../services/queryClient';
import {useAction, type ActionOf} from '../useAction';
import {patchMuted} from './chatCache';

export const useMuteChat = (): ActionOf<typeof chatApi.update> =>
  useAction(chatApi.update, ({id, muted}) => {
    patchMuted(id, muted);
    return queryClient.invalidateQueries({queryKey: notificationSettingsKey});
  });
