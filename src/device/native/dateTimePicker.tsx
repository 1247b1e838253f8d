import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type {ReactNode} from 'react';
import {Platform} from 'react-native';
import type {DateTimePicker, InlinePickerProps} from '../dateTimePicker';

const timeZoneName = 'Asia/Tokyo';

const Inline = ({
  value,
  language,
  scheme,
  onChange,
}: InlinePickerProps): ReactNode => (
  <SystemPicker
    mode="datetime"
    display="spinner"
    value={value}
    locale={language}
    themeVariant={scheme}
    timeZoneName={timeZoneName}
    onValueChange={(_, picked) => onChange(picked)}
  />
);

const ask = (
  mode: 'date' | 'time',
  value: Date,
  onPick: (value: Date) => void,
): void =>
  DateTimePickerAndroid.open({
    mode,
    value,
    timeZoneName,
    is24Hour: true,
    onValueChange: (_, picked) => onPick(picked),
  });

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? {
        openDialog: (value, onPick) =>
          ask('date', value, day => ask('time', day, onPick)),
      }
    : {Inline};
