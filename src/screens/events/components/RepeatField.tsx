import {REPEAT_WEEKS_MAX} from '@hitoase/contract/events';
import {millisecondsInWeek} from 'date-fns/constants';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../components/form/SelectField';
import type {EventFormState} from './eventDraft';

const WEEK_COUNTS = Array.from({length: REPEAT_WEEKS_MAX - 1}, (_, n) => n + 2);

export function RepeatField({
  form: {control},
}: {
  form: EventFormState;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'series'});
  const [startsAt, weeks] = useWatch({
    control,
    name: ['startsAt', 'repeatWeeks'],
  });
  const lastAt =
    Date.parse(startsAt) + (Number(weeks) - 1) * millisecondsInWeek;
  return (
    <SelectField
      control={control}
      name="repeatWeeks"
      label={t('repeat')}
      hint={startsAt && weeks ? t('until', {lastAt}) : undefined}
      options={[
        {value: null, label: t('once')},
        ...WEEK_COUNTS.map(value => ({
          value,
          label: t('weeks', {weeks: value}),
        })),
      ]}
    />
  );
}
