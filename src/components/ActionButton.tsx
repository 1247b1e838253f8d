import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {useColours} from '../hooks/useTheme';
import {useOnline} from '../store/connection';
import {Icon, type Glyph} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';
import {Typography, type Tone} from './Typography';

const variants = {
  fill: ['bg-ink px-5', 'on-ink'],
  accent: ['bg-accent px-5', 'on-tile'],
  danger: ['bg-error px-5', 'on-ink'],
  tonal: ['bg-raised px-4', 'ink'],
  outline: ['border border-outline px-5', 'ink'],
  text: ['', 'accent-text'],
} satisfies Record<string, [string, Tone]>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof variants;
  icon?: Glyph;
  compact?: boolean;
  pending?: boolean;
  /** Disables the button while offline. */
  needsNetwork?: boolean;
}

export function ActionButton({
  label,
  variant = 'fill',
  icon,
  compact,
  pending,
  needsNetwork,
  disabled,
  className,
  ...props
}: Props): ReactNode {
  const colours = useColours();
  const online = useOnline();
  const [look, tone] = variants[variant];
  const unavailable = disabled || (needsNetwork && !online);
  return (
    <Touchable
      disabled={unavailable || pending}
      aria-busy={pending}
      className={clsx(
        'min-w-11 flex-row items-center justify-center gap-2 rounded-full py-1',
        compact ? 'min-h-11' : 'min-h-[52px]',
        unavailable && 'opacity-40',
        look,
        className,
      )}
      {...props}>
      {pending ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} size={18} />
      )}
      <Typography
        variant={compact ? 'label' : 'subheading'}
        tone={tone}
        className="shrink text-center">
        {label}
      </Typography>
    </Touchable>
  );
}
