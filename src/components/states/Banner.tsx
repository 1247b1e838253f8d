import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type Glyph} from '../Icon';
import {Typography, type Tone} from '../Typography';

interface Props {
  icon: Glyph;
  text: string;
  tone: Tone;
  className?: string;
  children?: ReactNode;
}

export const Banner = ({
  icon,
  text,
  tone,
  className,
  children,
}: Props): ReactNode => (
  <View
    role="alert"
    className={clsx(
      'flex-row items-center gap-2 rounded-2xl px-3.5',
      tone === 'accent-text' ? 'bg-accent-soft' : 'bg-raised',
      className,
    )}>
    <Icon glyph={icon} tone={tone} size={18} />
    <Typography tone={tone} className="shrink grow py-2.5">
      {text}
    </Typography>
    {children}
  </View>
);
