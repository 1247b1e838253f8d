import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type Glyph} from './Icon';
import type {Tone} from './Typography';

interface Props {
  icon: Glyph;
  accent?: boolean;
  tone?: Tone;
}

export const IconDisc = ({icon, accent, tone}: Props): ReactNode => (
  <View
    className={clsx(
      'h-10 w-10 items-center justify-center rounded-full',
      accent ? 'bg-accent' : 'bg-raised',
    )}>
    <Icon glyph={icon} tone={accent ? 'on-tile' : tone} />
  </View>
);
