import {clsx} from 'clsx';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type Glyph} from '../Icon';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {Sheet, type SheetProps} from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
}

interface Props<Value> extends SheetProps {
  options: Array<Option<Value>>;
  value?: Value;
  onPick: (value: Value) => void;
}

/** More than this go in two columns. */
const SHORT_LIST = 8;

export const OptionSheet = <Value,>({
  options,
  value,
  onPick,
  ...sheet
}: Props<Value>): ReactNode => (
  <Sheet {...sheet}>
    <View
      role="radiogroup"
      aria-label={sheet.title}
      className="flex-row flex-wrap">
      {options.map(option => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          className={clsx(
            'min-h-12 flex-row items-center gap-2 rounded-3xl px-3',
            options.length > SHORT_LIST ? 'w-1/2' : 'w-full',
            option.value === value && 'bg-accent-soft',
          )}
          onPress={() => {
            sheet.onClose();
            onPick(option.value);
          }}>
          {option.icon && <Icon glyph={option.icon} />}
          <Typography className="flex-1">{option.label}</Typography>
          {option.value === value && (
            <Icon glyph={TickCircle} tone="accent-text" size={18} bold />
          )}
        </Touchable>
      ))}
    </View>
  </Sheet>
);
