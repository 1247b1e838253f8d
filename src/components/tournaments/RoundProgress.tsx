import type {TournamentState} from '@hitoase/contract/tournamentState';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTournamentView} from '../../hooks/tournaments/useTournamentView';
import {ProgressBar} from '../ProgressBar';
import {Typography} from '../Typography';

export function RoundProgress({of}: {of: TournamentState}): ReactNode {
  const {stage, played, share} = useTournamentView(of).progress();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Typography variant="label">{stage}</Typography>
        <Typography variant="caption" tone="soft">
          {played}
        </Typography>
      </View>
      <ProgressBar share={share} />
    </View>
  );
}
