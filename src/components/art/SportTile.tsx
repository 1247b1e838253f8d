import type {Sport} from '@hitoase/contract/sports';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {sportLooks} from '../../constants/sportLooks';
import {Icon} from '../Icon';
import {sportGlyphs} from './sportGlyphs';

interface Props {
  sport: Sport;
  size?: number;
}

export const SportTile = ({sport, size = 64}: Props): ReactNode => (
  <View
    className="items-center justify-center"
    style={{
      width: size,
      height: size,
      borderRadius: size * 0.28,
      backgroundColor: sportLooks[sport].tile,
    }}>
    <Icon glyph={sportGlyphs[sport]} tone="on-tile" size={size * 0.54} />
  </View>
);
