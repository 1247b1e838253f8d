import {
  isGoingAhead,
  type Entrant,
  type EventDetail,
} from '@hitoase/contract/events';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MenuSheet,
  type MenuItem,
} from '../../../../components/sheets/MenuSheet';
import {useRemoveEntrant} from '../../../../hooks/events/useHosting';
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
  const {t} = useTranslation('translation', {keyPrefix: 'entrants'});
  const remove = useRemoveEntrant();
  const question = {
    title: t('remove.title', {name: nickname}),
    message: t('remove.message'),
    action: t('remove.action'),
    destructive: true,
  };
  const items: MenuItem[] = [];
  if (isGoingAhead(event)) {
    items.push({
      label: t('remove.item'),
      icon: UserRemove,
      destructive: true,
      onPress: () => remove.confirmThenRun(question, {id: event.id, userId}),
    });
  }
  return <MenuSheet {...sheet} title={nickname} items={items} />;
}
