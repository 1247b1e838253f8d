import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {popOffer} from '../../utils/toast';

/** Says that a new description is saved, and offers to announce it. */
export function useOfferAnnouncement(): (eventId: string) => void {
  const {t} = useTranslation('translation', {keyPrefix: 'announcements.offer'});
  // The offer outlasts the form, so the form's own navigation won't do.
  const root = useContext(NavigationContainerRefContext);
  return id =>
    popOffer(t('message'), t('action'), () =>
      root?.navigate('Announce', {id, about: 'description'}),
    );
}
