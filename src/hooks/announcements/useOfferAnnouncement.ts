import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {askToConfirm} from '../../store/confirmation';

/**
 * For an edit form that has saved a new description. If the host accepts, the
 * announcement's form takes its place, and the answer is true.
 */
export function useOfferAnnouncement(): (eventId: string) => Promise<boolean> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return async id => {
    const accepted =
      navigation.isFocused() &&
      (await askToConfirm(t('announcements.offer', {returnObjects: true})));
    if (accepted) {
      navigation.dispatch(
        StackActions.replace('Announce', {id, about: 'description'}),
      );
    }
    return accepted;
  };
}
