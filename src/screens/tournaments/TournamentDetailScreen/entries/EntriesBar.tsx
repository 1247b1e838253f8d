import {sharePath} from '@hitoase/contract/links';
import {entrantsOf} from '@hitoase/contract/tournamentState';
import {useNavigation} from '@react-navigation/native';
import Share from 'iconsax-react-nativejs/dist/esm/Share';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../../components/ActionButton';
import {BottomBar} from '../../../../components/BottomBar';
import {shareLink} from '../../../../device/shareLink';
import {DrawButton} from '../draw/DrawButton';
import {useBoard} from '../useBoard';
import {EnterTeamButton} from './EnterTeamButton';

/** The buttons before the draw. The main one is whatever the tournament needs next. */
export function EntriesBar({
  showFixtures,
}: {
  showFixtures: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {tournament, inCharge} = useBoard();
  const {id, name, hidden} = tournament;
  const canDraw = entrantsOf(tournament).length > 1;
  const add = {
    label: t('entries.add'),
    onPress: () => navigation.navigate('AddEntrants', {id}),
  };
  const share = {
    icon: Share,
    label: t('actions.share'),
    disabled: hidden,
    onPress: () => shareLink(sharePath('tournaments', tournament), name),
  };

  return inCharge ? (
    <BottomBar>
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          compact
          variant="outline"
          className="grow"
          {...(canDraw ? add : share)}
        />
        <EnterTeamButton />
      </View>
      {canDraw ? (
        <DrawButton showFixtures={showFixtures} />
      ) : (
        <ActionButton {...add} />
      )}
    </BottomBar>
  ) : (
    <BottomBar>
      <EnterTeamButton />
    </BottomBar>
  );
}
