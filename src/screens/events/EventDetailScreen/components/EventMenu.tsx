import {isGoingAhead, type EventDetail} from '@hitoase/contract/events';
import {useNavigation} from '@react-navigation/native';
import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuButton} from '../../../../components/sheets/MenuButton';
import {useSheet} from '../../../../hooks/useSheet';
import {CancelEventSheet} from './CancelEventSheet';

export function EventMenu({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [cancelSheet, askToCancel] = useSheet();
  const {id} = event;
  const editable = isGoingAhead(event);
  const items = [
    editable && {
      label: t('eventForm.edit'),
      icon: Edit2,
      onPress: () => navigation.navigate('EditEvent', {id}),
    },
    {
      label: t('event.hostAgain'),
      caption: t('event.hostAgainCaption'),
      icon: Repeat,
      onPress: () => navigation.navigate('CreateEvent', {repeatId: id}),
    },
    editable && {
      label: t('event.cancel.action'),
      icon: CalendarRemove,
      destructive: true,
      onPress: askToCancel,
    },
  ];

  return (
    <>
      <MenuButton title={event.title} items={items} />
      <CancelEventSheet {...cancelSheet} event={event} />
    </>
  );
}
