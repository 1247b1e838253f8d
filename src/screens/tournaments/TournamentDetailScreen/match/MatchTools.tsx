import {recompute} from '@hitoase/contract/competition/recompute';
import {walkoverResult} from '@hitoase/contract/competition/results';
import {teamsOf, type Match} from '@hitoase/contract/matches';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  scoreText,
  teamName,
} from '../../../../../translations/tournament/scores';
import {ActionButton} from '../../../../components/ActionButton';
import {MenuSheet} from '../../../../components/sheets/MenuSheet';
import {SheetBody} from '../../../../components/sheets/SheetBody';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import {useSheet} from '../../../../hooks/useSheet';
import {setScoreboard} from '../../../../store/scoreboards';
import {BoardSheet} from '../components/BoardSheet';
import {useBoard} from '../useBoard';
import {DropLiveButton} from './DropLiveButton';
import {MatchHistory} from './MatchHistory';
import {MoveButton} from './MoveButton';

interface Props {
  match: Match;
  /** Drops the typed score, which a walkover or a clearing replaces. */
  discard?: () => void;
  onSaved: () => void;
}

export function MatchTools({match, discard, onSaved}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'match'});
  const {tournament, inCharge} = useBoard();
  const [winners, askWinner] = useSheet();
  const [history, openHistory] = useSheet();
  const walkover = useTournamentWrite('saveWalkover');
  const clear = useTournamentWrite('clearResult');
  const seen = {id: match.id, version: match.version};
  const clearing = {...t('clear', {returnObjects: true}), destructive: true};
  const awarded = {
    ...match,
    ...walkoverResult(tournament, match, String(match.homeTeamId)),
  };

  /** After a withdrawal or an early finish, a cleared match is not left to play. */
  function askToClear(): void {
    const matches = tournament.matches.map(other =>
      other.id === match.id ? {...other, enteredAt: null} : other,
    );
    const cleared = recompute({...tournament, matches}).matches.find(
      ({id}) => id === match.id,
    );
    const message = t('clear.message', {
      context: cleared?.outcome as 'withdrawal',
      winner: teamName(tournament, cleared?.winnerTeamId ?? null),
    });
    clear.confirmThenRun({...clearing, message}, seen, finish);
  }

  function finish(): void {
    discard?.();
    setScoreboard(match.id);
    onSaved();
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton
        compact
        needsNetwork
        variant="tonal"
        label={t('walkover.action')}
        pending={walkover.pending}
        onPress={askWinner}
      />
      {inCharge && <MoveButton match={match} />}
      <ActionButton
        compact
        variant="tonal"
        label={t('history.title')}
        onPress={openHistory}
      />
      {match.live && <DropLiveButton match={match} onDropped={finish} />}
      {match.enteredAt && (
        <ActionButton
          compact
          needsNetwork
          variant="tonal"
          label={clearing.action}
          pending={clear.pending}
          onPress={askToClear}
        />
      )}
      <MenuSheet
        {...winners}
        title={t('walkover.title')}
        message={
          awarded.homeScore === null
            ? t('walkover.unscored')
            : t('walkover.scored', {score: scoreText(awarded)})
        }
        items={teamsOf(match).map(winnerTeamId => ({
          icon: Cup,
          label: teamName(tournament, winnerTeamId),
          onPress: () => walkover.run({...seen, winnerTeamId}, finish),
        }))}
      />
      <BoardSheet {...history}>
        <SheetBody title={t('history.title')} onClose={history.onClose}>
          <MatchHistory match={match} />
        </SheetBody>
      </BoardSheet>
    </View>
  );
}
