import {useNavigation} from '@react-navigation/native';
import {chatApi} from '../../services/chatApi';
import {useAction, type ActionOf} from '../useAction';

/** Opens the chat with an event's host or a team's owner, or as one of those, with `userId`. */
export function useOpenDirectChat(): ActionOf<typeof chatApi.openDirect> {
  const navigation = useNavigation();
  return useAction(chatApi.openDirect, ({id}) =>
    navigation.navigate('Chat', {id}),
  );
}
