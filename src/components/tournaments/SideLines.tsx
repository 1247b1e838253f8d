import {hasWon, sides, type Match, type Side} from '@hitoase/contract/matches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sideScore} from '../../../translations/tournament/scores';
import {usePointsInPlay} from '../../hooks/tournaments/usePointsInPlay';
import {Typography} from '../Typography';
import {sideLook} from './sideLook';

interface Props extends Record<Side, string> {
  match: Match;
}

/** A line for each side: its name, the sets so far, and its score. */
export function SideLines({match, ...names}: Props): ReactNode {
  const {t} = useTranslation();
  const points = usePointsInPlay(match);
  const earlier = (points && match.live?.sets?.slice(0, -1)) ?? [];
  return sides.map(side => (
    <View key={side} className="min-h-6 flex-row items-center gap-1">
      <Typography
        {...sideLook(match, side)}
        numberOfLines={1}
        className="flex-1">
        {names[side]}
      </Typography>
      {earlier.map((set, index) => (
        <Typography
          key={index}
          variant="caption"
          tone="soft"
          className="min-w-4 text-right">
          {set[side]}
        </Typography>
      ))}
      {points ? (
        <Typography variant="subheading" className="min-w-6 text-right">
          {points[side]}
        </Typography>
      ) : (
        <Typography {...sideLook(match, side)}>
          {sideScore(match, side) ||
            (hasWon(match, side) && t('fixtures.walkoverShort'))}
        </Typography>
      )}
    </View>
  ));
}
