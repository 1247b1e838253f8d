import {LINK_PATH} from '@hitoase/contract/links';
import CalendarAdd from 'iconsax-react-nativejs/dist/esm/CalendarAdd';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getDevice} from '../../device/device';
import {calendarFile, type CalendarEvent} from '../../utils/calendarFile';
import {popToast} from '../../utils/toast';
import {IconButton} from '../IconButton';

export function AddToCalendarButton({
  event,
}: {
  event: CalendarEvent;
}): ReactNode {
  const {t} = useTranslation();

  function share(): void {
    const device = getDevice();
    const url = `${device.serverUrl}${LINK_PATH}events/${event.id}`;
    device
      .shareFile({
        name: 'hitoase.ics',
        type: 'text/calendar',
        text: calendarFile(event, url),
      })
      .catch(() => popToast(t('states.failed'), 'error'));
  }

  return (
    <IconButton
      variant="page"
      icon={CalendarAdd}
      label={t('addToCalendar')}
      onPress={share}
    />
  );
}
