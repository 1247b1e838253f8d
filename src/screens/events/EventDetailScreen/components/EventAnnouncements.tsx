import {takesAnnouncements} from '@hitoase/contract/announcements';
import type {EventDetail} from '@hitoase/contract/events';
import {useNavigation} from '@react-navigation/native';
import VolumeHigh from 'iconsax-react-nativejs/dist/esm/VolumeHigh';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../../components/ActionButton';
import {AnnouncementBar} from '../../../../components/announcements/AnnouncementBar';
import {useMyId} from '../../../../store/session';

/** For the entrants, and for the host, who writes them. */
export function EventAnnouncements({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, myEntry} = event;
  const hosting = useMyId() === event.hostId;
  const entered = myEntry && myEntry.status !== 'removed';
  return (
    <>
      {(hosting || entered) && <AnnouncementBar eventId={id} lines={6} />}
      {hosting && takesAnnouncements(event) && (
        <ActionButton
          compact
          variant="tonal"
          icon={VolumeHigh}
          label={t('announcements.write')}
          onPress={() => navigation.navigate('Announce', {id})}
        />
      )}
    </>
  );
}
