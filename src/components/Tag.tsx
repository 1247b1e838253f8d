import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type Glyph} from './Icon';
import {Typography, type Tone} from './Typography';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export const Tag = ({label, tone = 'soft', icon}: Props): ReactNode => (
  <View
    className={clsx(
      'max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-[3px]',
      tone === 'accent-text' ? 'bg-accent-soft' : 'bg-raised',
    )}>
    {icon && <Icon glyph={icon} tone={tone} size={13} bold />}
    <Typography variant="tag" tone={tone} className="shrink">
      {label}
    </Typography>
  </View>
);
