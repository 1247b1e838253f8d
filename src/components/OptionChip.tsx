import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import type {ReactNode} from 'react';
import {useSheet} from '../hooks/useSheet';
import {Chip} from './Chip';
import {OptionSheet, type Option} from './sheets/OptionSheet';

interface Props<Value> {
  title: string;
  /** On the chip while nothing is picked, in place of the title. */
  idleLabel?: string;
  /** The label of the option that clears the choice. */
  anyLabel?: string;
  options: Array<Option<Value>>;
  value?: Value;
  onPick: (value: Value | undefined) => void;
}

export function OptionChip<Value>({
  idleLabel,
  anyLabel,
  options,
  ...picker
}: Props<Value>): ReactNode {
  const [sheet, openSheet] = useSheet();
  const picked = options.find(({value}) => value === picker.value)?.label;
  return (
    <>
      <Chip
        label={picked ?? idleLabel ?? picker.title}
        aria-label={anyLabel && `${picker.title}: ${picked ?? anyLabel}`}
        selected={Boolean(picked)}
        trailingIcon={ArrowDown2}
        onPress={openSheet}
        className={picked && 'shrink'}
      />
      <OptionSheet
        {...sheet}
        {...picker}
        options={
          anyLabel ? [{value: undefined, label: anyLabel}, ...options] : options
        }
      />
    </>
  );
}
