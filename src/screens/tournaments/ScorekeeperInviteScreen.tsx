import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/ActionButton';
import {BottomBar} from '../../components/BottomBar';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {EmptyState} from '../../components/states/EmptyState';
import {Loaded} from '../../components/states/Loaded';
import {
  useBecomeScorekeeper,
  useLinkedTournament,
} from '../../hooks/tournaments/useScorekeepers';
import {useFindGame} from '../../hooks/useFindGame';
import {popToast} from '../../utils/toast';
import {
  ScorekeeperInvitation,
  ScorekeeperInvitationSkeleton,
} from './components/ScorekeeperInvitation';

export function ScorekeeperInviteScreen({
  route,
}: StaticScreenProps<{token: string}>): ReactNode {
  const {token} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useLinkedTournament(token);
  const join = useBecomeScorekeeper();
  const findGame = useFindGame();

  function openTournament({tournamentId: id}: {tournamentId: string}): void {
    navigation.dispatch(StackActions.replace('TournamentDetail', {id}));
    popToast(t('scorekeepers.invite.joined'));
  }

  return (
    <Screen>
      <ScreenHeader title={t('scorekeepers.title')} />
      <Loaded query={query} skeleton={<ScorekeeperInvitationSkeleton />}>
        {tournament =>
          tournament ? (
            <>
              <ScorekeeperInvitation tournament={tournament} />
              <BottomBar>
                <ActionButton
                  needsNetwork
                  label={t(
                    tournament.canScore
                      ? 'scoreboard.leave'
                      : 'scorekeepers.invite.action',
                  )}
                  pending={join.pending}
                  onPress={() => join.run({token}, openTournament)}
                />
              </BottomBar>
            </>
          ) : (
            <EmptyState
              icon={Link21}
              title={t('invites.link.dead')}
              message={t('scorekeepers.invite.deadMessage')}
              action={findGame}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
