import type {Conversation} from '@hitoase/contract/chat';
import {japanDay} from '@hitoase/contract/japanTime';
import {useNavigation} from '@react-navigation/native';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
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
import {useUnsent} from '../../../../hooks/chat/useUnsent';
import {useDates} from '../../../../hooks/useDates';
import {useToday} from '../../../../store/clock';
import {useMyId} from '../../../../store/session';

function usePreview({type, lastMessage}: Conversation): string {
  const {t} = useTranslation();
  const mine = lastMessage?.senderId === useMyId();
  if (!lastMessage) {
    return t('inbox.noMessages');
  }
  const text =
    lastMessage.text?.replace(/\s+/g, ' ') ??
    t(lastMessage.image ? 'chat.photo' : 'states.unreadable');
  const name = mine ? t('teams.you') : lastMessage.senderNickname;
  return mine || type === 'team' ? t('chat.said', {name, text}) : text;
}

const outboxMarks = {
  failed: {glyph: Danger, tone: 'error', label: 'chat.failed'},
  queued: {glyph: Clock, tone: 'warning', label: 'inbox.queued'},
} as const;

/** What the card says in place of its preview while the chat has unsent messages. */
function useOutboxMark({
  id,
  lastMessage,
}: Conversation): (typeof outboxMarks)[keyof typeof outboxMarks] | undefined {
  const unsent = useUnsent(id, lastMessage ? [lastMessage] : []);
  if (unsent.length > 0) {
    const needsAnswer = unsent.some(({failed, overdue}) => failed || overdue);
    return outboxMarks[needsAnswer ? 'failed' : 'queued'];
  }
}

export function ConversationCard({chat}: {chat: Conversation}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {format, nearDay} = useDates();
  const today = useToday();
  const preview = usePreview(chat);
  const {id, subject, event, muted, activeAt, unreadCount: count} = chat;
  const when =
    japanDay(activeAt) === today
      ? format(activeAt, 'time')
      : (nearDay(activeAt) ?? format(activeAt, 'shortDay'));
  const outbox = useOutboxMark(chat);
  const previewTone = count > 0 ? 'ink' : 'soft';
  const marks = [
    outbox && t(outbox.label),
    count > 0 && t('inbox.unread', {count}),
    muted && t('inbox.muted'),
  ];

  return (
    <Card
      rows
      aria-label={[subject.name, ...marks, preview, event?.title, when]
        .filter(Boolean)
        .join(', ')}
      className="mb-2 min-h-[76px] flex-row items-center gap-3"
      onPress={() => navigation.navigate('Chat', {id})}>
      <Avatar of={subject} size={48} />
      <View className="flex-1 gap-0.5 py-1.5">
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
        {event && (
          <Typography variant="caption" tone="accent-text" numberOfLines={1}>
            {event.title}
          </Typography>
        )}
        <View className="flex-row items-center gap-2">
          {outbox && (
            <Icon glyph={outbox.glyph} tone={outbox.tone} size={16} bold />
          )}
          <Typography
            tone={outbox?.tone ?? previewTone}
            numberOfLines={1}
            className="flex-1">
            {outbox ? t(outbox.label) : preview}
          </Typography>
          {muted && <Icon glyph={VolumeSlash} tone="soft" size={14} bold />}
          <CountBadge count={count} />
        </View>
      </View>
    </Card>
  );
}
