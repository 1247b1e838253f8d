import type {LiveCard} from '@hitoase/contract/tournamentState';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ProgressBar} from '../ProgressBar';
import {Typography} from '../Typography';

export function RoundProgress({
  stage,
  played,
  share,
}: LiveCard['progress']): ReactNode {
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
