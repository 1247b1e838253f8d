import {clsx} from 'clsx';
import Ring from 'iconsax-react-nativejs/dist/esm/Record';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {widthOf} from '../../../translations/tournament/shortNames';
import {useIsNarrow} from '../../hooks/useIsNarrow';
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

/** More than this go in two columns, if every label fits. */
const SHORT_LIST = 8;

export function OptionSheet<Value>({
  options,
  value,
  onPick,
  ...sheet
}: Props<Value>): ReactNode {
  const columnWidth = useIsNarrow(375) ? 12 : 16;
  const paired =
    options.length > SHORT_LIST &&
    options.every(({label}) => widthOf(label) <= columnWidth);

  return (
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
              'min-h-12 flex-row items-center gap-2 rounded-3xl px-3 py-2',
              paired ? 'w-1/2' : 'w-full',
              option.value === value && 'bg-accent-soft',
            )}
            onPress={() => {
              sheet.onClose();
              onPick(option.value);
            }}>
            {option.value === value ? (
              <Icon glyph={TickCircle} tone="accent-text" bold />
            ) : (
              <Icon
                glyph={option.icon ?? Ring}
                tone={option.icon ? 'ink' : 'outline'}
              />
            )}
            <Typography className="flex-1">{option.label}</Typography>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
