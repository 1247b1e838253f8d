import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/ActionButton';
import {BottomBar} from '../../components/BottomBar';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {EmptyState} from '../../components/states/EmptyState';
import {useBecomeScorekeeper} from '../../hooks/tournaments/useScorekeepers';
import {popToast} from '../../utils/toast';

export function ScorekeeperInviteScreen({
  route,
}: StaticScreenProps<{token: string}>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'scorekeepers'});
  const navigation = useNavigation();
  const join = useBecomeScorekeeper();

  function openTournament({tournamentId: id}: {tournamentId: string}): void {
    navigation.dispatch(StackActions.replace('TournamentDetail', {id}));
    popToast(t('invite.joined'));
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScrollBody>
        <EmptyState
          icon={ClipboardText}
          title={t('invite.title')}
          message={t('invite.message')}
        />
      </ScrollBody>
      <BottomBar>
        <ActionButton
          needsNetwork
          label={t('invite.action')}
          pending={join.pending}
          onPress={() => join.run(route.params, openTournament)}
        />
      </BottomBar>
    </Screen>
  );
}
