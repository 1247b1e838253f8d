import type {EventFields} from '@hitoase/contract/events';
import type {Sport} from '@hitoase/contract/sports';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSkeleton} from '../../components/states/Skeleton';
import {useCreateEvent} from '../../hooks/events/useEventActions';
import {popToast} from '../../utils/toast';
import {blankDraft, repeatOf} from './components/eventDraft';
import {EventForm} from './components/EventForm';
import {WithEvent} from './components/WithEvent';

/** Opened from a team's page, it starts as a practice for that team's members. */
type Props = StaticScreenProps<
  {repeatId?: string; hostTeamId?: string; sport?: Sport} | undefined
>;

export function CreateEventScreen({route}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'eventForm'});
  const navigation = useNavigation();
  const create = useCreateEvent();
  const title = t('create');
  const {hostTeamId, sport} = route.params ?? {};
  const draft = hostTeamId
    ? {...blankDraft, hostTeamId, sport, membersOnly: true}
    : blankDraft;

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
          isNew
          title={title}
          draft={repeatOf(event, Date.now())}
          save={save}
        />
      )}
    </WithEvent>
  ) : (
    <EventForm isNew title={title} draft={draft} save={save} />
  );
}
