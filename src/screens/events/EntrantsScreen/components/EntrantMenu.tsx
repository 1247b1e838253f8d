import {
  isGoingAhead,
  type Entrant,
  type EventDetail,
} from '@hitoase/contract/events';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import UserMinus from 'iconsax-react-nativejs/dist/esm/UserMinus';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MenuSheet,
  type MenuItem,
} from '../../../../components/sheets/MenuSheet';
import {useOpenDirectChat} from '../../../../hooks/chat/useOpenDirectChat';
import {useFreePlace} from '../../../../hooks/events/useAttendance';
import {useRemoveEntrant} from '../../../../hooks/events/useEventActions';
import type {SheetState} from '../../../../hooks/useSheet';

interface Props extends SheetState {
  event: EventDetail;
  entrant: Entrant;
}

export function EntrantMenu({
  event,
  entrant: {id: userId, nickname},
  ...sheet
}: Props): ReactNode {
  const {t, i18n} = useTranslation('translation', {keyPrefix: 'entrants'});
  const chat = useOpenDirectChat();
  const remove = useRemoveEntrant();
  const free = useFreePlace();
  const freeing = i18n.t('attendance.free', {
    name: nickname,
    returnObjects: true,
  });
  const question = {
    title: t('remove.title', {name: nickname}),
    message: t('remove.message'),
    action: t('remove.action'),
    destructive: true,
  };
  const items: MenuItem[] = [
    {
      label: t('message'),
      icon: Message,
      onPress: () => chat.run({eventId: event.id, userId}),
    },
  ];
  if (isGoingAhead(event)) {
    items.push(
      {
        label: freeing.item,
        caption: freeing.caption,
        icon: UserMinus,
        onPress: () => free.confirmThenRun(freeing, {id: event.id, userId}),
      },
      {
        label: t('remove.item'),
        caption: i18n.t('attendance.barCaption'),
        icon: UserRemove,
        destructive: true,
        onPress: () => remove.confirmThenRun(question, {id: event.id, userId}),
      },
    );
  }
  return <MenuSheet {...sheet} title={nickname} items={items} />;
}
