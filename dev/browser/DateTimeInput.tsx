import {atJapanTime, inJapan} from '@hitoase/contract/japanTime';
import {lightFormat} from 'date-fns/lightFormat';
import type {ReactNode} from 'react';
import type {InlinePickerProps} from '../../src/device/dateTimePicker';

export const DateTimeInput = ({
  value,
  label,
  scheme,
  onChange,
}: InlinePickerProps): ReactNode => (
  <input
    type="datetime-local"
    aria-label={label}
    min="2000-01-01T00:00"
    max="2999-12-31T23:59"
    defaultValue={lightFormat(inJapan(value), "yyyy-MM-dd'T'HH:mm")}
    className="h-12 w-full rounded-2xl border border-outline bg-transparent px-3.5 font-sans text-ink"
    style={{colorScheme: scheme}}
    onChange={({target}) => {
      const [day, time] = target.value.split('T');
      if (day && target.validity.valid) {
        onChange(atJapanTime(day, time));
      }
    }}
  />
);
