import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Chip} from './Chip';
import type {Option} from './sheets/OptionSheet';

interface Props<Value> {
  label: string;
  options: Array<Option<Value>>;
  value?: Value;
  disabled?: boolean;
  onPick: (value: Value) => void;
}

/** One of a few, all in view as chips. */
export const ChipChoice = <Value,>({
  label,
  options,
  value: picked,
  disabled,
  onPick,
}: Props<Value>): ReactNode => (
  <View
    role="radiogroup"
    aria-label={label}
    className="shrink flex-row flex-wrap gap-2">
    {options.map(option => (
      <Chip
        key={String(option.value)}
        role="radio"
        label={option.label}
        selected={option.value === picked}
        aria-checked={option.value === picked}
        disabled={disabled}
        className={disabled ? 'opacity-40' : undefined}
        onPress={() => onPick(option.value)}
      />
    ))}
  </View>
);
