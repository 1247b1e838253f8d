import type {PublicTeam} from '@hitoase/contract/recruiting';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/ActionButton';
import {BottomBar} from '../../components/BottomBar';
import {Card} from '../../components/Card';
import {PersonRow} from '../../components/PersonRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Banner} from '../../components/states/Banner';
import {Loaded} from '../../components/states/Loaded';
import {StaleBanner} from '../../components/states/StaleBanner';
import {useOpenDirectChat} from '../../hooks/chat/useOpenDirectChat';
import {
  useDeclineRequest,
  usePublicTeam,
  useRequestToJoin,
} from '../../hooks/teams/useRecruitingTeams';
import {useMyId} from '../../store/session';
import {TeamEvents} from './components/TeamEvents';
import {TeamPage, TeamPageSkeleton} from './components/TeamPage';

function OwnerCard({team}: {team: PublicTeam}): ReactNode {
  const {t} = useTranslation();
  const chat = useOpenDirectChat();
  const mine = useMyId() === team.ownerId;
  return (
    <Card rows>
      <PersonRow
        person={team.owner}
        caption={t('teams.owner')}
        control={
          team.recruiting &&
          !mine && (
            <ActionButton
              variant="tonal"
              compact
              needsNetwork
              icon={Message}
              label={t('event.message')}
              aria-label={t('recruiting.messageOwner')}
              pending={chat.pending}
              onPress={() => chat.run({teamId: team.id})}
            />
          )
        }
      />
    </Card>
  );
}

function MainAction({
  team: {id, joined, requested},
}: {
  team: PublicTeam;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'recruiting'});
  const navigation = useNavigation();
  const userId = useMyId() ?? '';
  const request = useRequestToJoin();
  const withdraw = useDeclineRequest();
  if (joined) {
    return (
      <ActionButton
        label={t('openTeam')}
        onPress={() => navigation.navigate('Team', {id})}
      />
    );
  }
  return requested ? (
    <>
      <Banner icon={Clock} tone="info" text={t('waiting')} />
      <ActionButton
        variant="outline"
        needsNetwork
        label={t('withdraw')}
        pending={withdraw.pending}
        onPress={() => withdraw.run({id, userId})}
      />
    </>
  ) : (
    <ActionButton
      needsNetwork
      label={t('ask')}
      pending={request.pending}
      onPress={() => request.run({id})}
    />
  );
}

/** A recruiting team as anyone sees it. */
export function PublicTeamScreen({
  route,
}: StaticScreenProps<{id: string}>): ReactNode {
  const {t} = useTranslation();
  const query = usePublicTeam(route.params.id);
  return (
    <Screen>
      <ScreenHeader title={t('teams.team')} />
      <Loaded query={query} skeleton={<TeamPageSkeleton />}>
        {team => (
          <>
            <StaleBanner query={query} />
            <TeamPage team={team} onRefresh={query.refetch}>
              <OwnerCard team={team} />
              <TeamEvents team={team} />
            </TeamPage>
            <BottomBar>
              <MainAction team={team} />
            </BottomBar>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
