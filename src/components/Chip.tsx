import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {Icon, type Glyph} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';
import {Typography} from './Typography';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  compact?: boolean;
  trailingIcon?: Glyph;
}

export function Chip({
  label,
  selected,
  compact,
  trailingIcon,
  className,
  ...props
}: Props): ReactNode {
  const tone = selected ? 'on-ink' : 'ink';
  return (
    <Touchable
      className={clsx(
        'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full',
        compact ? 'px-3' : 'px-4',
        selected ? 'bg-ink' : 'bg-raised',
        className,
      )}
      {...props}>
      <Typography
        variant="label"
        tone={tone}
        numberOfLines={1}
        className="shrink">
        {label}
      </Typography>
      {trailingIcon && <Icon glyph={trailingIcon} tone={tone} size={14} />}
    </Touchable>
  );
}
