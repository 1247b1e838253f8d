import {tiles} from '@hitoase/contract/colours';
import type {Side} from '@hitoase/contract/matches';
import {clsx} from 'clsx';
import range from 'lodash/range';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Touchable} from '../../../components/Touchable';
import {Typography} from '../../../components/Typography';
import {addPoints} from '../../../store/scoreboards';

interface Props {
  matchId: string;
  side: Side;
  team: string;
  points: number;
  setsWon: number;
  setsToWin: number;
  disabled: boolean;
}

const colours = {home: tiles.lime, away: tiles.violet};

/** One side of the scoreboard. A tap scores a point, and a long press takes one off. */
export const ScorePad = memo(
  ({
    matchId,
    side,
    team,
    points,
    setsWon,
    setsToWin,
    disabled,
  }: Props): ReactNode => {
    const {t} = useTranslation('translation', {keyPrefix: 'scoreboard'});
    return (
      <Touchable
        aria-label={t('pointFor', {team, points})}
        disabled={disabled}
        delayLongPress={800}
        className="flex-1 items-center rounded-[28px] px-2 py-4"
        style={{backgroundColor: colours[side]}}
        onPress={() => addPoints(matchId, side, 1)}
        onLongPress={() => addPoints(matchId, side, -1)}>
        <View className="flex-1 items-center gap-1.5 self-stretch">
          <Typography
            variant="subheading"
            tone="on-tile"
            maxFontSizeMultiplier={1.2}
            className="self-stretch text-center">
            {team}
          </Typography>
          <View className="flex-row gap-1">
            {range(Math.max(setsToWin, setsWon)).map(set => (
              <View
                key={set}
                className={clsx(
                  'h-3 w-3 rounded-full border border-on-tile',
                  set < setsWon ? 'bg-on-tile' : 'bg-transparent',
                )}
              />
            ))}
          </View>
        </View>
        <Typography
          variant={points < 100 ? 'score' : 'long-score'}
          tone="on-tile"
          maxFontSizeMultiplier={1}>
          {points}
        </Typography>
        <View className="flex-1 justify-end">
          <Typography
            variant="caption"
            tone="on-tile"
            maxFontSizeMultiplier={1.2}
            className="text-center">
            {!disabled && t('hint')}
          </Typography>
        </View>
      </Touchable>
    );
  },
);
