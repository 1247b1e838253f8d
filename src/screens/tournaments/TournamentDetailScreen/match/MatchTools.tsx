import {teamsOf, type Match} from '@hitoase/contract/matches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {teamName} from '../../../../../translations/tournamentWords';
import {ActionButton} from '../../../../components/ActionButton';
import {OptionSheet} from '../../../../components/sheets/OptionSheet';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import {useSheet} from '../../../../hooks/useSheet';
import {BoardSheet} from '../components/BoardSheet';
import {useBoard} from '../useBoard';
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
  const {tournament} = useBoard();
  const [winners, askWinner] = useSheet();
  const [history, openHistory] = useSheet();
  const walkover = useTournamentWrite('saveWalkover');
  const clear = useTournamentWrite('clearResult');
  const seen = {id: match.id, version: match.version};
  const clearing = {...t('clear', {returnObjects: true}), destructive: true};

  function finish(): void {
    discard?.();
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
      <MoveButton match={match} />
      <ActionButton
        compact
        variant="tonal"
        label={t('history.title')}
        onPress={openHistory}
      />
      {match.enteredAt && (
        <ActionButton
          compact
          needsNetwork
          variant="tonal"
          label={clearing.action}
          pending={clear.pending}
          onPress={() => clear.confirmThenRun(clearing, seen, finish)}
        />
      )}
      <OptionSheet
        {...winners}
        title={t('walkover.title')}
        message={t(`walkover.${tournament.format}`)}
        options={teamsOf(match).map(value => ({
          value,
          label: teamName(tournament, value),
        }))}
        onPick={winnerTeamId => walkover.run({...seen, winnerTeamId}, finish)}
      />
      <BoardSheet {...history} title={t('history.title')}>
        <MatchHistory match={match} />
      </BoardSheet>
    </View>
  );
}
