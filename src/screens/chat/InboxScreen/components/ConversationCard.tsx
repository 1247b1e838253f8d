import type {Conversation} from '@hitoase/contract/chat';
import {japanDay} from '@hitoase/contract/japanTime';
import {useNavigation} from '@react-navigation/native';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import People from 'iconsax-react-nativejs/dist/esm/People';
import VolumeSlash from 'iconsax-react-nativejs/dist/esm/VolumeSlash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../../components/Avatar';
import {Card} from '../../../../components/Card';
import {CountBadge} from '../../../../components/CountBadge';
import {Icon} from '../../../../components/Icon';
import {Typography} from '../../../../components/Typography';
import {useDates} from '../../../../hooks/useDates';
import {useOutbox} from '../../../../store/outbox';
import {useMyId} from '../../../../store/session';
import {usePastDay} from '../../usePastDay';

function usePreview({type, lastMessage}: Conversation): string {
  const {t} = useTranslation();
  const mine = lastMessage?.senderId === useMyId();
  if (!lastMessage) {
    return t('inbox.noMessages');
  }
  const text = lastMessage.text?.replace(/\s+/g, ' ') ?? t('chat.photo');
  const name = mine ? t('teams.you') : lastMessage.senderNickname;
  return mine || type === 'team' ? t('chat.said', {name, text}) : text;
}

export function ConversationCard({chat}: {chat: Conversation}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {format} = useDates();
  const pastDay = usePastDay('monthDay', 'shortDate');
  const preview = usePreview(chat);
  const {id, subject, muted, activeAt, unreadCount: count} = chat;
  const when =
    japanDay(activeAt) === japanDay(Date.now())
      ? format(activeAt, 'time')
      : pastDay(activeAt);
  const failed = useOutbox(({unsent}) =>
    unsent.some(message => message.conversationId === id && message.failed),
  );
  const previewTone = count > 0 ? 'ink' : 'soft';
  const marks = [
    failed && t('chat.failed'),
    count > 0 && t('inbox.unread', {count}),
    muted && t('inbox.muted'),
  ];

  return (
    <Card
      rows
      aria-label={[subject.name, ...marks, preview, when]
        .filter(Boolean)
        .join(', ')}
      className="mb-2 min-h-[76px] flex-row items-center gap-3"
      onPress={() => navigation.navigate('Chat', {id})}>
      <Avatar of={subject} size={48} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-1.5">
          <Typography variant="label" numberOfLines={1} className="shrink">
            {subject.name}
          </Typography>
          {chat.type === 'team' && (
            <Icon glyph={People} tone="soft" size={14} />
          )}
          <Typography
            variant={count > 0 ? 'tag' : 'caption'}
            tone={count > 0 ? 'accent-text' : 'soft'}
            className="ml-auto shrink-0">
            {when}
          </Typography>
        </View>
        <View className="flex-row items-center gap-2">
          {failed && <Icon glyph={Danger} tone="error" size={16} bold />}
          <Typography
            tone={failed ? 'error' : previewTone}
            numberOfLines={1}
            className="flex-1">
            {failed ? t('chat.failed') : preview}
          </Typography>
          {muted && <Icon glyph={VolumeSlash} tone="soft" size={14} bold />}
          <CountBadge count={count} />
        </View>
      </View>
    </Card>
  );
}
