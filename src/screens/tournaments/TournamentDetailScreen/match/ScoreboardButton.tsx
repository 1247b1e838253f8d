import type {Match} from '@hitoase/contract/matches';
import {useNavigation} from '@react-navigation/native';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../../components/ActionButton';
import {useScoreboard} from '../../../../hooks/tournaments/useScoreboard';
import type {ScoreEntry} from '../../../../hooks/tournaments/useScoreEntry';
import {dropDraftOf} from '../../../../store/scoreDrafts';
import {useBoard} from '../useBoard';

interface Props {
  match: Match;
  entry: ScoreEntry;
}

/** Starts the match from what is typed so far, or leads back to its scoreboard. */
export function ScoreboardButton({match, entry}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'scoreboard'});
  const navigation = useNavigation();
  const {tournament} = useBoard();
  const {scoreboard, start} = useScoreboard(tournament, match);
  const hasStarted = Boolean(scoreboard ?? match.live);

  function open(): void {
    if (scoreboard) {
      dropDraftOf(scoreboard);
    } else if (!hasStarted) {
      start(entry.figures);
      entry.discard?.();
    }
    navigation.navigate('Scoreboard', {id: tournament.id, matchId: match.id});
  }

  return (
    <ActionButton
      compact
      variant="accent"
      icon={Play}
      label={t(hasStarted ? 'open' : 'start')}
      onPress={open}
    />
  );
}
