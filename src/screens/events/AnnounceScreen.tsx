import {
  ANNOUNCEMENT_MAX,
  announcementRoutes,
} from '@hitoase/contract/announcements';
import type {EventDetail} from '@hitoase/contract/events';
import {countCharacters} from '@hitoase/contract/fields';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SportTile} from '../../components/art/SportTile';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {ListRow} from '../../components/ListRow';
import {FormSkeleton} from '../../components/states/Skeleton';
import {usePostAnnouncement} from '../../hooks/announcements/useAnnouncements';
import {useDates} from '../../hooks/useDates';
import {useGoBack} from '../../hooks/useGoBack';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useMyId} from '../../store/session';
import {popToast} from '../../utils/toast';
import {WithEvent} from './components/WithEvent';
import {EventDetailScreen} from './EventDetailScreen';

function AnnouncementForm({
  event,
  draft,
}: {
  event: EventDetail;
  draft: string;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'announcements'});
  const {format} = useDates();
  const goBack = useGoBack();
  const post = usePostAnnouncement();
  const form = useSchemaForm(
    announcementRoutes.create.input,
    {id: event.id, text: draft},
    async values => {
      await post.attempt(values);
      popToast(t('sent'));
      goBack();
    },
  );
  return (
    <FormScreen form={form} title={t('write')} action={t('send')}>
      <ListRow
        leading={<SportTile sport={event.sport} size={40} />}
        title={event.title}
        caption={format(event.startsAt, 'dayTime')}
      />
      <TextField
        control={form.control}
        name="text"
        label={t('text')}
        placeholder={t('example')}
        hint={t(event.isTournament ? 'forAll' : 'forEntrants')}
        max={ANNOUNCEMENT_MAX}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}

/** For a tournament, `id` is the id of its event. */
export function AnnounceScreen({
  route,
}: StaticScreenProps<{id: string; about?: 'description'}>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'announcements'});
  const myId = useMyId();

  function draftAbout({description}: EventDetail): string {
    const whole = `${t('descriptionChanged')}\n${description}`;
    return countCharacters(whole) <= ANNOUNCEMENT_MAX
      ? whole
      : t('descriptionChanged');
  }

  return (
    <WithEvent
      id={route.params.id}
      title={t('write')}
      skeleton={<FormSkeleton />}>
      {event =>
        event.hostId === myId ? (
          <AnnouncementForm
            event={event}
            draft={route.params.about ? draftAbout(event) : ''}
          />
        ) : (
          // Reached by a link.
          <EventDetailScreen route={route} />
        )
      }
    </WithEvent>
  );
}
