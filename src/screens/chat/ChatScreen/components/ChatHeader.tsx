import type {ConversationDetail} from '@hitoase/contract/chat';
import {useNavigation} from '@react-navigation/native';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BackButton} from '../../../../components/BackButton';
import {IconButton} from '../../../../components/IconButton';
import {LiveStatus} from '../../../../components/LiveStatus';
import {TopBar} from '../../../../components/TopBar';
import {Touchable} from '../../../../components/Touchable';
import {Typography} from '../../../../components/Typography';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {showPerson} from '../../../../store/safety';
import {useMyId} from '../../../../store/session';
import {MuteButton} from './MuteButton';

interface Props {
  chat?: ConversationDetail;
  live: boolean;
}

function Details({chat, live}: Required<Props>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const mine = chat.ownerId === useMyId();
  // The owner's Invite button takes the room that the count needs.
  const crowded = useIsNarrow() && mine;
  const {teamId: id, memberCount: count} = chat;
  const partner = chat.members.find(member => member.id === chat.subject.id);
  const openSubject = (): void =>
    id
      ? navigation.navigate('Team', {id}, {pop: true})
      : partner && showPerson(partner);
  const title = (
    <>
      <Typography role="heading" variant="subheading" numberOfLines={1}>
        {chat.subject.name}
      </Typography>
      <View className="flex-row items-center gap-1">
        <LiveStatus live={live} />
        {id && live && !crowded ? (
          <Typography
            variant="caption"
            tone="soft"
            numberOfLines={1}
            className="shrink">
            · {t('teams.members', {count})}
          </Typography>
        ) : null}
      </View>
    </>
  );
  return (
    <>
      <Touchable
        className="min-h-11 flex-1 justify-center"
        onPress={openSubject}>
        {title}
      </Touchable>
      <MuteButton id={chat.id} muted={chat.muted} />
      {id && mine ? (
        <IconButton
          variant="page"
          icon={UserAdd}
          label={t('invites.invite')}
          onPress={() => navigation.navigate('InviteToTeam', {id})}
        />
      ) : null}
    </>
  );
}

export function ChatHeader({chat, live}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <TopBar raised>
      <BackButton variant="page" />
      {chat ? (
        <Details chat={chat} live={live} />
      ) : (
        <Typography variant="subheading">{t('chat.title')}</Typography>
      )}
    </TopBar>
  );
}
