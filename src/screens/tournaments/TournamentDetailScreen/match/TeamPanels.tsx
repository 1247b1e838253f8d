import {sides, type Match, type Side} from '@hitoase/contract/matches';
import People from 'iconsax-react-nativejs/dist/esm/People';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconDisc} from '../../../../components/IconDisc';
import {Typography} from '../../../../components/Typography';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {TeamAvatar} from '../components/TeamAvatar';
import {useBoard} from '../useBoard';

interface Props {
  match: Match;
  /** Shown under each team's name. */
  children: (side: Side, team: string) => ReactNode;
}

export function TeamPanels({match, children}: Props): ReactNode {
  const {view} = useBoard();
  const narrow = useIsNarrow();
  return (
    <View className="flex-row gap-3">
      {sides.map(side => {
        const teamId = match[`${side}TeamId`];
        const team = view.side(match, side);
        return (
          <View
            key={side}
            className="flex-1 items-center gap-1 rounded-3xl border border-line bg-page px-2 py-4">
            {narrow ? null : teamId ? (
              <TeamAvatar teamId={teamId} />
            ) : (
              <IconDisc icon={People} />
            )}
            <Typography
              variant="label"
              className="grow self-stretch text-center">
              {team}
            </Typography>
            {children(side, team)}
          </View>
        );
      })}
    </View>
  );
}
