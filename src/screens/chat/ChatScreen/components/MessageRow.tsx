import type {Person} from '@hitoase/contract/people';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../../components/Avatar';
import {Typography} from '../../../../components/Typography';
import {useDates} from '../../../../hooks/useDates';
import type {BubbleRow} from '../rows';
import {FailedActions} from './FailedActions';
import {MessagePhoto} from './MessagePhoto';

interface Props {
  row: BubbleRow;
  members?: Person[];
}

export function MessageRow({
  row: {type, message, endsRun, newest},
  members,
}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'chat'});
  const {format} = useDates();
  const mine = type === 'mine';
  const stored = 'id' in message;

  function status(): string {
    if (!stored) {
      return message.failed ? '' : t('sending');
    }
    const time = format(message.createdAt, 'time');
    return mine && newest && message.seq ? `${t('sent')}\n${time}` : time;
  }

  return (
    <View className={endsRun ? 'pb-3' : 'pb-1'}>
      <View
        className={clsx(
          'items-end gap-1.5',
          mine ? 'flex-row-reverse' : 'flex-row',
        )}>
        {stored && !mine && (
          <View className="w-8">
            {endsRun && (
              <Avatar
                size={30}
                of={
                  members?.find(({id}) => id === message.senderId) ?? {
                    id: message.senderId,
                    name: message.senderNickname,
                  }
                }
              />
            )}
          </View>
        )}
        <View className={clsx('shrink gap-1', message.image && 'w-56')}>
          {message.image && (
            <MessagePhoto key={message.image.id} image={message.image} />
          )}
          {message.text ? (
            <View
              className={clsx(
                'rounded-[20px] px-3.5 py-2.5',
                mine ? 'rounded-br-md bg-accent' : 'rounded-bl-md bg-card',
              )}>
              <Typography selectable tone={mine ? 'on-tile' : 'ink'}>
                {message.text}
              </Typography>
            </View>
          ) : null}
        </View>
        <Typography
          variant="caption"
          tone="soft"
          className={clsx(
            'shrink-0',
            mine ? 'min-w-14 text-right' : 'min-w-9',
          )}>
          {endsRun && status()}
        </Typography>
      </View>
      {!stored && message.failed && <FailedActions message={message} />}
    </View>
  );
}
