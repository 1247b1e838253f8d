import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {CountBadge} from './CountBadge';
import {Icon, type Glyph} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';
import type {Tone} from './Typography';

const variants = {
  card: ['border border-line bg-card', 'ink'],
  page: ['border border-line bg-page', 'ink'],
  accent: ['bg-accent', 'on-tile'],
  fill: ['bg-ink', 'on-ink'],
  plain: ['', 'ink'],
} satisfies Record<string, [string, Tone]>;

interface Props extends Omit<TouchableProps, 'children'> {
  icon: Glyph;
  label: string;
  variant?: keyof typeof variants;
  count?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'card',
  count,
  className,
  ...props
}: Props): ReactNode {
  const [look, tone] = variants[variant];
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        props.disabled && 'opacity-40',
        look,
        className,
      )}
      {...props}>
      <Icon glyph={icon} tone={tone} size={22} />
      <CountBadge count={count} className="absolute -right-1 -top-1" />
    </Touchable>
  );
}
