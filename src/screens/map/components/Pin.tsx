import type {MapSpot} from '@hitoase/contract/discovery';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {sportGlyphs} from '../../../components/art/sportGlyphs';
import {Icon} from '../../../components/Icon';
import {Typography} from '../../../components/Typography';
import {sportLooks} from '../../../constants/sportLooks';
import {useColours} from '../../../hooks/useTheme';

interface Props {
  spot: MapSpot;
  open: boolean;
}

/** In its sport's colour, or in ink if it holds several sports. */
export function Pin({spot: {sport, count}, open}: Props): ReactNode {
  const {ink, shadow} = useColours();
  return (
    // Android draws a marker at the size of its first native view.
    <View collapsable={false} className="p-1.5">
      <View
        className={clsx(
          'flex-row items-center justify-center gap-1 rounded-full border-[3px]',
          open
            ? 'h-[52px] min-w-[52px] border-ink'
            : 'h-11 min-w-11 border-card',
          count > 1 && 'px-2',
        )}
        style={{
          backgroundColor: sport ? sportLooks[sport].tile : ink,
          boxShadow: `0 2px 4px ${shadow}`,
        }}>
        {sport && <Icon glyph={sportGlyphs[sport]} tone="on-tile" size={22} />}
        {count > 1 && (
          <Typography
            variant="label"
            tone={sport ? 'on-tile' : 'on-ink'}
            numberOfLines={1}
            allowFontScaling={false}>
            {count.toLocaleString('ja-JP')}
          </Typography>
        )}
      </View>
    </View>
  );
}
