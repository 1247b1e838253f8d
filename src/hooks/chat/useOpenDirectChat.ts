import {useLinkTo} from '@react-navigation/native';
import {chatApi} from '../../services/chatApi';
import {useAction, type ActionOf} from '../useAction';

/** Opens the chat with an event's host, or as its host, with `userId`. */
export function useOpenDirectChat(): ActionOf<typeof chatApi.openDirect> {
  const linkTo = useLinkTo();
  return useAction(chatApi.openDirect, ({id}) => linkTo(`/chats/${id}`));
}
