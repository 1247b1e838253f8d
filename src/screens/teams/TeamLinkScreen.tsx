import type {Team} from '@hitoase/contract/teams';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/ActionButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {EmptyState} from '../../components/states/EmptyState';
import {Loaded} from '../../components/states/Loaded';
import {
  useJoinByLink,
  useLinkedTeam,
} from '../../hooks/teams/useReceivedInvites';
import {useFindGame} from '../../hooks/useFindGame';
import {Invitation} from './components/Invitation';
import {TeamPageSkeleton} from './components/TeamPage';

export function TeamLinkScreen({
  route,
}: StaticScreenProps<{token: string}>): ReactNode {
  const {token} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useLinkedTeam(token);
  const join = useJoinByLink();
  const findGame = useFindGame();
  const openChat = ({conversationId: id}: Team): void =>
    navigation.dispatch(StackActions.replace('Chat', {id}));

  return (
    <Screen>
      <ScreenHeader title={t('invites.received')} />
      <Loaded query={query} skeleton={<TeamPageSkeleton />}>
        {team =>
          team && !team.needsInvite ? (
            <Invitation team={team}>
              <ActionButton
                needsNetwork
                label={t(team.joined ? 'teams.openChat' : 'invites.join')}
                pending={join.pending}
                onPress={() => join.run({token}, openChat)}
              />
            </Invitation>
          ) : (
            <EmptyState
              icon={Link21}
              title={
                team
                  ? t('invites.link.removed', {name: team.name})
                  : t('invites.link.dead')
              }
              message={t(
                team
                  ? 'errors.personal-invite-needed'
                  : 'invites.link.deadMessage',
              )}
              action={findGame}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
