import {useEffect, useRef, type ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {FieldPair} from '../../../components/form/FieldPair';
import type {EventFormState} from './eventDraft';

const USUAL_LENGTH_MS = 2 * 60 * 60 * 1000;

/** Moving the start takes the end along. */
export function TimeSpanFields({
  form: {control},
}: {
  form: EventFormState;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'eventForm'});
  const start = Date.parse(useWatch({control, name: 'startsAt'}));
  const {field: end} = useController({control, name: 'endsAt'});
  const lastStart = useRef(start);

  useEffect(() => {
    if (start && start !== lastStart.current) {
      const length = Date.parse(end.value) - lastStart.current;
      lastStart.current = start;
      end.onChange(
        new Date(start + (length > 0 ? length : USUAL_LENGTH_MS)).toISOString(),
      );
    }
  }, [start, end]);

  return (
    <FieldPair>
      <DateTimeField control={control} name="startsAt" label={t('starts')} />
      <DateTimeField control={control} name="endsAt" label={t('ends')} />
    </FieldPair>
  );
}
