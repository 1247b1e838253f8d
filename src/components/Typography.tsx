import {clsx} from 'clsx';
import {memo, type ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
import {TEXT_SCALE_MAX} from '../constants/layout';

const variants = {
  /** For the scoreboard, with up to two digits and with three. */
  score: 'text-[88px] leading-[112px] font-semibold',
  'long-score': 'text-[60px] leading-[112px] font-semibold',
  display: 'text-[32px] leading-[42px] font-bold',
  title: 'text-2xl font-semibold',
  heading: 'text-xl font-semibold',
  subheading: 'text-base font-semibold',
  label: 'text-sm font-semibold',
  body: 'text-sm font-medium',
  tag: 'text-xs leading-[18px] font-semibold',
  caption: 'text-xs leading-[18px] font-normal',
  /** For brackets and cross tables. */
  dense: 'text-xs leading-[15px] font-medium',
};

const tones = {
  ink: 'text-ink',
  soft: 'text-soft',
  'accent-text': 'text-accent-text',
  price: 'text-price',
  success: 'text-success',
  warning: 'text-warning',
  error: 'text-error',
  info: 'text-info',
  'on-ink': 'text-on-ink',
  'on-tile': 'text-on-tile',
  'on-cover': 'text-on-cover',
};

export type Tone = keyof typeof tones;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
}

// Most of a screen is text, and a live update changes little of it.
export const Typography = memo(
  ({variant = 'body', tone = 'ink', className, ...props}: Props): ReactNode => (
    <Text
      maxFontSizeMultiplier={TEXT_SCALE_MAX}
      className={clsx(
        'min-w-0 font-sans',
        variants[variant],
        tones[tone],
        className,
      )}
      {...props}
    />
  ),
);
