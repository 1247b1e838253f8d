import {
  isGoingAhead,
  type EventDetail,
  type EventFields,
} from '@hitoase/contract/events';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSkeleton} from '../../components/states/Skeleton';
import {useOfferAnnouncement} from '../../hooks/announcements/useOfferAnnouncement';
import {useEditEvent} from '../../hooks/events/useEventActions';
import {useMyId} from '../../store/session';
import {popToast} from '../../utils/toast';
import {EventForm} from './components/EventForm';
import {WithEvent} from './components/WithEvent';
import {EventDetailScreen} from './EventDetailScreen';

const hasEntrants = ({entrants, hostId}: EventDetail): boolean =>
  entrants.some(({id}) => id !== hostId);

export function EditEventScreen({
  route,
}: StaticScreenProps<{id: string}>): ReactNode {
  const {id} = route.params;
  const {t} = useTranslation('translation', {keyPrefix: 'eventForm'});
  const navigation = useNavigation();
  const myId = useMyId();
  const edit = useEditEvent();
  const offerAnnouncement = useOfferAnnouncement();
  const title = t('edit');

  async function save(
    _: EventFields,
    changes: Partial<EventFields>,
  ): Promise<void> {
    const saved = await edit.attempt({...changes, id});
    if (changes.description && hasEntrants(saved)) {
      offerAnnouncement(id);
    } else {
      popToast(t('saved'));
    }
    navigation.dispatch(StackActions.popTo('EventDetail', {id}));
  }

  return (
    <WithEvent id={id} title={title} skeleton={<FormSkeleton />}>
      {event =>
        event.hostId === myId && isGoingAhead(event) && !event.isTournament ? (
          <EventForm
            title={title}
            draft={event}
            save={save}
            warning={event.joinedCount > 0 ? t('entrantsAreTold') : undefined}
          />
        ) : (
          // Reached by a link, or cancelled meanwhile on another phone.
          <EventDetailScreen route={route} />
        )
      }
    </WithEvent>
  );
}
