import {useNavigation} from '@react-navigation/native';
import {useMyId} from '../store/session';

/** Leaves the screen, also one that a link opened with nothing under it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const first = useMyId() ? 'Tabs' : 'SignIn';
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({routes: [{name: first}]});
}
