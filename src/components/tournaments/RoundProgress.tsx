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
    <View>
      <Typography variant="label">{stage}</Typography>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ProgressBar share={share} />
        </View>
        <Typography variant="caption" tone="soft">
          {played}
        </Typography>
      </View>
    </View>
  );
}
