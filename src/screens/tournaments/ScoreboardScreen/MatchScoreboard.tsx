import type {Match} from '@hitoase/contract/matches';
import type {Tournament} from '@hitoase/contract/tournamentState';
import {useFocusEffect} from '@react-navigation/native';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {dotted} from '../../../../translations/formats';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {InPlayMark} from '../../../components/tournaments/InPlayMark';
import {getDevice} from '../../../device/device';
import {usePointsInPlay} from '../../../hooks/tournaments/usePointsInPlay';
import {useTournamentView} from '../../../hooks/tournaments/useTournamentView';
import {useBottomClearance} from '../../../hooks/useBottomClearance';
import {swapEnds, useScoreboards} from '../../../store/scoreboards';
import {Counter} from './Counter';

interface Props {
  tournament: Tournament;
  match: Match;
  onFinish: () => void;
}

const keepAwake = (): (() => void) => getDevice().keepAwake();

export function MatchScoreboard(props: Props): ReactNode {
  const {tournament, match} = props;
  const {t} = useTranslation();
  const view = useTournamentView(tournament);
  const paddingBottom = useBottomClearance();
  const inPlay = usePointsInPlay(match);
  const hasBoard = useScoreboards(
    scoreboards => scoreboards[match.id]?.version === match.version,
  );
  useFocusEffect(keepAwake);

  return (
    <Screen>
      <ScreenHeader
        title={dotted(view.title(match), view.court(match))}
        subtitle={inPlay ? <InPlayMark /> : view.phase(match)}>
        {hasBoard && (
          <IconButton
            icon={ArrowSwapHorizontal}
            label={t('scoreboard.swap')}
            onPress={() => swapEnds(match.id)}
          />
        )}
      </ScreenHeader>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow gap-3 px-5"
        contentContainerStyle={{paddingBottom}}>
        <Counter
          {...props}
          home={view.side(match, 'home')}
          away={view.side(match, 'away')}
        />
      </ScrollView>
    </Screen>
  );
}
