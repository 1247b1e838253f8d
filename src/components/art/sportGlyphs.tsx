import {sports, type Sport} from '@hitoase/contract/sports';
import {SvgXml} from 'react-native-svg';
import {sportLooks} from '../../constants/sportLooks';
import type {Glyph} from '../Icon';

function glyphOf(sport: Sport): Glyph {
  const xml = `<svg viewBox="0 0 24 24">${sportLooks[sport].icon}</svg>`;
  return ({size, color}) => (
    <SvgXml xml={xml} width={size} height={size} color={color} />
  );
}

export const sportGlyphs = Object.fromEntries(
  sports.map(sport => [sport, glyphOf(sport)]),
) as Record<Sport, Glyph>;
