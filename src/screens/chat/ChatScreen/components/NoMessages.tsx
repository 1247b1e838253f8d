import type {ConversationDetail} from '@hitoase/contract/chat';
import {useNavigation} from '@react-navigation/native';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import People from 'iconsax-react-nativejs/dist/esm/People';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../../components/states/EmptyState';
import {useMyId} from '../../../../store/session';

export function NoMessages({chat}: {chat?: ConversationDetail}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const mine = useMyId() === chat?.ownerId;
  const id = chat?.teamId;
  return id && mine && chat.memberCount === 1 ? (
    <EmptyState
      icon={People}
      title={t('chat.empty.alone')}
      message={t('chat.empty.aloneMessage')}
      action={{
        label: t('invites.title'),
        onPress: () => navigation.navigate('InviteToTeam', {id}),
      }}
    />
  ) : (
    <EmptyState
      icon={Messages2}
      title={t('chat.empty.title')}
      message={t(`chat.empty.${chat?.type ?? 'team'}`)}
    />
  );
}
