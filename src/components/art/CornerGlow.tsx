import {memo, useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import {useColours} from '../../hooks/useTheme';

export const CornerGlow = memo((): ReactNode => {
  const id = useId();
  const {glow} = useColours();
  return (
    <View aria-hidden className="absolute left-0 top-0">
      <Svg width={320} height={260}>
        <Defs>
          <RadialGradient id={id}>
            <Stop offset="0" stopColor={glow} stopOpacity={0.26} />
            <Stop offset="1" stopColor={glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={90} cy={20} r={220} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
