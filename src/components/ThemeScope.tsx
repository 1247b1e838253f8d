import {vars} from 'nativewind';
import {useMemo, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {useColours} from '../hooks/useTheme';

/** Defines the colour variables that classes read. A `Modal` needs its own. */
export function ThemeScope(props: ViewProps): ReactNode {
  const colours = useColours();
  const style = useMemo(() => vars(colours), [colours]);
  return <View style={style} {...props} />;
}
