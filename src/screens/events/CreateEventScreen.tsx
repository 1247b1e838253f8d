import type {EventFields} from '@hitoase/contract/events';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSkeleton} from '../../components/states/Skeleton';
import {useCreateEvent} from '../../hooks/events/useHosting';
import {popToast} from '../../utils/toast';
import {blankDraft, repeatOf} from './components/eventDraft';
import {EventForm} from './components/EventForm';
import {WithEvent} from './components/WithEvent';

type Props = StaticScreenProps<{repeatId?: string} | undefined>;

export function CreateEventScreen({route}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'eventForm'});
  const navigation = useNavigation();
  const create = useCreateEvent();
  const title = t('create');

  async function save(event: EventFields): Promise<void> {
    const {id} = await create.attempt(event);
    popToast(t('published'));
    navigation.dispatch(StackActions.replace('EventDetail', {id}));
  }

  return route.params?.repeatId ? (
    <WithEvent
      id={route.params.repeatId}
      title={title}
      skeleton={<FormSkeleton />}>
      {event => (
        <EventForm
          title={title}
          draft={repeatOf(event, Date.now())}
          save={save}
        />
      )}
    </WithEvent>
  ) : (
    <EventForm title={title} draft={blankDraft} save={save} />
  );
}
