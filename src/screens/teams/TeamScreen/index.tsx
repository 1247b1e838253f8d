import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components/ActionButton';
import {BottomBar} from '../../../components/BottomBar';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {Loaded} from '../../../components/states/Loaded';
import {StaleBanner} from '../../../components/states/StaleBanner';
import {InviteAnswer} from '../../../components/teams/InviteAnswer';
import {useReceivedInvites} from '../../../hooks/teams/useReceivedInvites';
import {useTeam} from '../../../hooks/teams/useTeam';
import {useMyId} from '../../../store/session';
import {Invitation} from '../components/Invitation';
import {TeamEvents} from '../components/TeamEvents';
import {TeamPage, TeamPageSkeleton} from '../components/TeamPage';
import {Applicants} from './components/Applicants';
import {Members} from './components/Members';
import {TeamActions} from './components/TeamActions';
import {TeamTournaments} from './components/TeamTournaments';

export function TeamScreen({
  route,
}: StaticScreenProps<{id: string}>): ReactNode {
  const {id} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const myId = useMyId();
  const query = useTeam(id);
  const invites = useReceivedInvites();
  const invite = invites.data?.find(team => team.id === id);
  // Someone invited is refused the page, and their invite may still be loading.
  const error = invites.isFetching && !query.data ? null : query.error;

  if (invite) {
    return (
      <Screen>
        <ScreenHeader title={t('invites.received')} />
        <Invitation team={invite}>
          <InviteAnswer
            team={invite}
            onDeclined={() => navigation.dispatch(StackActions.popTo('Tabs'))}
          />
        </Invitation>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('teams.team')} />
      <Loaded query={{...query, error}} skeleton={<TeamPageSkeleton />}>
        {team => (
          <>
            <StaleBanner query={query} />
            <TeamPage team={team} onRefresh={query.refetch}>
              {team.ownerId === myId && <Applicants teamId={id} />}
              <TeamEvents team={team} />
              <Members team={team} />
              <TeamTournaments teamId={id} />
              <TeamActions team={team} />
            </TeamPage>
            <BottomBar>
              <ActionButton
                icon={Message}
                label={t('teams.openChat')}
                onPress={() =>
                  navigation.navigate(
                    'Chat',
                    {id: team.conversationId},
                    {pop: true},
                  )
                }
              />
            </BottomBar>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
