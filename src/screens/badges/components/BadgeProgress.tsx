import type {Badge} from '@hitoase/contract/badges';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ProgressBar} from '../../../components/ProgressBar';
import {Typography} from '../../../components/Typography';

export const BadgeProgress = ({
  badge: {progress, goal},
}: {
  badge: Badge;
}): ReactNode => (
  <View className="mt-auto flex-row items-center gap-1.5 self-stretch px-3 pt-1.5">
    <ProgressBar share={progress / goal} className="flex-1" />
    <Typography variant="tag" tone="soft">
      {progress}/{goal}
    </Typography>
  </View>
);
