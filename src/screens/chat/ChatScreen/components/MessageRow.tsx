import type {Message} from '@hitoase/contract/chat';
import type {Person} from '@hitoase/contract/people';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../../components/Avatar';
import {LinkedText} from '../../../../components/LinkedText';
import {Touchable} from '../../../../components/Touchable';
import {Typography} from '../../../../components/Typography';
import {useDates} from '../../../../hooks/useDates';
import {showPerson, type PartialPerson} from '../../../../store/safety';
import {hasLink} from '../../../../utils/webLinks';
import type {BubbleRow} from '../rows';
import {EventMessage} from './EventMessage';
import {FailedActions} from './FailedActions';
import {MessagePhoto} from './MessagePhoto';
import {QueuedStatus} from './QueuedStatus';
import {UnsentPhoto} from './UnsentPhoto';

interface Props {
  row: BubbleRow;
  members?: Person[];
  onHold: (message: Message) => void;
}

function Sender({person}: {person: PartialPerson}): ReactNode {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('person.open', {name: person.nickname})}
      className="h-11 justify-end pl-3"
      onPress={() => showPerson(person)}>
      <Avatar size={30} of={{avatar: null, ...person}} />
    </Touchable>
  );
}

export function MessageRow({
  row: {type, message, endsRun, newest},
  members,
  onHold,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {format} = useDates();
  const mine = type === 'mine';
  const stored = 'id' in message;
  const theirs = stored && !mine;
  const Bubble = theirs ? Touchable : View;
  const hold = theirs ? () => onHold(message) : undefined;
  const holdable = hold && {
    onLongPress: hold,
    accessibilityActions: [{name: 'longpress', label: t('messageMenu.open')}],
    onAccessibilityAction: hold,
  };

  const time = format(message.createdAt, 'time');
  const justSent = stored && mine && newest && message.seq;
  const eventId = stored ? message.eventId : null;
  const photo = stored ? undefined : message.photo;

  return (
    <View className={endsRun ? 'pb-3' : 'pb-1'}>
      <View
        className={clsx(
          'items-end gap-1.5',
          mine ? 'flex-row-reverse' : 'flex-row',
        )}>
        {theirs && (
          <View className="-ml-3 w-11">
            {endsRun && (
              <Sender
                person={
                  members?.find(({id}) => id === message.senderId) ?? {
                    id: message.senderId,
                    nickname: message.senderNickname,
                  }
                }
              />
            )}
          </View>
        )}
        <View
          className={clsx(
            'shrink gap-1',
            (photo ?? message.image) && 'w-56',
            eventId && 'w-72',
          )}>
          {photo && (
            <UnsentPhoto
              key={photo.id}
              id={photo.id}
              conversationId={message.conversationId}
            />
          )}
          {!photo && message.image && (
            <MessagePhoto
              key={message.image.id}
              image={message.image}
              reportable={theirs}
              {...holdable}
            />
          )}
          {eventId ? (
            <EventMessage eventId={eventId} text={message.text} />
          ) : null}
          {message.text && !eventId ? (
            <Bubble
              {...holdable}
              // A screen reader can't reach a link inside a button.
              {...(hasLink(message.text) && {role: 'group'})}
              className={clsx(
                'rounded-[20px] px-3.5 py-3',
                mine ? 'rounded-br-md bg-accent' : 'rounded-bl-md bg-card',
              )}>
              <Typography selectable={mine} tone={mine ? 'on-tile' : 'ink'}>
                <LinkedText text={message.text} onLongPress={hold} />
              </Typography>
            </Bubble>
          ) : null}
          {stored && !message.text && !message.image && (
            <View className="rounded-[20px] border border-outline px-3.5 py-3">
              <Typography tone="soft">{t('states.unreadable')}</Typography>
            </View>
          )}
        </View>
        <View className={mine ? 'min-w-14 items-end' : 'min-w-9'}>
          {stored && endsRun && (
            <Typography
              variant="caption"
              tone="soft"
              className={clsx(mine && 'text-right')}>
              {justSent ? `${t('chat.sent')}\n${time}` : time}
            </Typography>
          )}
          {!stored && !message.failed && <QueuedStatus message={message} />}
        </View>
      </View>
      {!stored && message.failed && <FailedActions message={message} />}
    </View>
  );
}
