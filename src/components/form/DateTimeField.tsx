import {roundToNearestHours} from 'date-fns/roundToNearestHours';
import {useContext, type ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getDevice} from '../../device/device';
import {useDates} from '../../hooks/useDates';
import {useSheet} from '../../hooks/useSheet';
import {SchemeContext} from '../../hooks/useTheme';
import {ActionButton} from '../ActionButton';
import {Sheet} from '../sheets/Sheet';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {PickerBox} from './PickerBox';

interface Props<Values extends FieldValues, Parsed> extends FieldProps<
  Values,
  Parsed
> {
  /** Called with a new value just before the form takes it. */
  onPick?: (moment: string) => void;
}

/** A day and time in Japan, held as an ISO 8601 string. */
export function DateTimeField<Values extends FieldValues, Parsed>({
  control,
  name,
  onPick,
  ...frame
}: Props<Values, Parsed>): ReactNode {
  const {t, i18n} = useTranslation();
  const {format} = useDates();
  const scheme = useContext(SchemeContext);
  const {field, fieldState} = useController({control, name});
  const [sheet, openSheet] = useSheet();
  const picker = getDevice().dateTimePicker;
  const value = field.value
    ? new Date(field.value)
    : roundToNearestHours(new Date(), {roundingMethod: 'ceil'});

  function pick(picked: Date): void {
    const moment = picked.toISOString();
    if (moment !== field.value) {
      onPick?.(moment);
      field.onChange(moment);
    }
  }

  return (
    <FieldFrame {...frame} error={fieldState.error}>
      <PickerBox
        label={frame.label}
        text={field.value ? format(value, 'dayTime') : undefined}
        error={fieldState.error}
        onPress={
          'Inline' in picker ? openSheet : () => picker.openDialog(value, pick)
        }
      />
      {'Inline' in picker && (
        <Sheet {...sheet} title={frame.label} message={t('form.japanTime')}>
          <View className="items-center">
            <picker.Inline
              value={value}
              label={frame.label}
              language={i18n.language}
              scheme={scheme}
              onChange={pick}
            />
          </View>
          <ActionButton
            label={t('actions.done')}
            onPress={() => {
              pick(value);
              sheet.onClose();
            }}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}
