import type {ColourRole} from '@hitoase/contract/colours';
import type {ReactNode} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {useColours} from '../../hooks/useTheme';

interface Props {
  taken: number;
  capacity: number;
  size?: number;
}

const CIRCUMFERENCE = 2 * Math.PI * 10;

function toneAt(share: number): ColourRole {
  if (share >= 1) {
    return 'ring-full';
  }
  return share >= 0.7 ? 'ring-high' : 'ring-low';
}

export function CapacityRing({taken, capacity, size = 22}: Props): ReactNode {
  const colours = useColours();
  const share = taken / capacity;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none" aria-hidden>
      <Circle cx={12} cy={12} r={10} stroke={colours.raised} strokeWidth={4} />
      {share > 0 && (
        <Path
          d="M12 2a10 10 0 0 1 0 20a10 10 0 0 1 0-20"
          stroke={colours[toneAt(share)]}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      )}
    </Svg>
  );
}
