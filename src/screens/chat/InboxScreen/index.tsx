import {useNavigation} from '@react-navigation/native';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../../components/PagedList';
import {Screen} from '../../../components/Screen';
import {EmptyState} from '../../../components/states/EmptyState';
import {CardsSkeleton} from '../../../components/states/Skeleton';
import {TopBar} from '../../../components/TopBar';
import {Typography} from '../../../components/Typography';
import {useInbox} from '../../../hooks/chat/useInbox';
import {useReceivedInvites} from '../../../hooks/teams/useReceivedInvites';
import {ConversationCard} from './components/ConversationCard';
import {InviteCard} from './components/InviteCard';
import {VanishedButton} from './components/VanishedButton';

export function InboxScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const inbox = useInbox();
  const {data: invites} = useReceivedInvites();

  return (
    <Screen>
      <TopBar>
        <Typography role="heading" variant="heading" className="flex-1">
          {t('tabs.Inbox')}
        </Typography>
        <VanishedButton />
      </TopBar>
      <PagedList
        query={inbox}
        header={
          <>
            {invites?.map(team => (
              <InviteCard key={team.id} team={team} />
            ))}
          </>
        }
        skeleton={<CardsSkeleton />}
        empty={
          <EmptyState
            icon={Messages2}
            title={t('inbox.empty')}
            message={t('inbox.emptyMessage')}
            action={{
              label: t('teams.create'),
              onPress: () => navigation.navigate('CreateTeam'),
            }}
          />
        }
        renderItem={({item}) => <ConversationCard chat={item} />}
      />
    </Screen>
  );
}
