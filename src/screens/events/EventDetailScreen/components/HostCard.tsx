import {isGoingAhead, type EventDetail} from '@hitoase/contract/events';
import {useNavigation} from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '../../../../../translations/formats';
import {ActionButton} from '../../../../components/ActionButton';
import {Card} from '../../../../components/Card';
import {HostRecord} from '../../../../components/events/HostRecord';
import {PersonRow} from '../../../../components/PersonRow';
import {useOpenDirectChat} from '../../../../hooks/chat/useOpenDirectChat';
import {useMyId} from '../../../../store/session';

export function HostCard({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const chat = useOpenDirectChat();
  const hosting = useMyId() === event.hostId;
  const {id, host, hostTeamName} = event;
  const editButton = isGoingAhead(event) && (
    <ActionButton
      variant="tonal"
      compact
      className="my-1 grow"
      icon={Edit2}
      label={t('actions.edit')}
      onPress={() => navigation.navigate('EditEvent', {id})}
    />
  );
  const messageButton = (
    <ActionButton
      variant="tonal"
      compact
      className="my-1 grow"
      needsNetwork
      icon={Message}
      label={t('event.message')}
      aria-label={t('event.messageHost')}
      pending={chat.pending}
      onPress={() => chat.run({eventId: id})}
    />
  );
  return (
    host && (
      <Card rows>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <View className="grow-[99] basis-40">
            <PersonRow
              person={host}
              caption={dotted(t('event.host'), hostTeamName)}
            />
          </View>
          {hosting ? editButton : messageButton}
        </View>
        <HostRecord hostId={host.id} exceptEventId={id} />
      </Card>
    )
  );
}
