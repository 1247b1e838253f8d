import {useEffect, useRef, type ReactNode} from 'react';
import {
  useController,
  useWatch,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {SchemaForm} from '../../hooks/useSchemaForm';
import {DateTimeField} from '../form/DateTimeField';
import {FieldPair} from '../form/FieldPair';

const USUAL_LENGTH_MS = 2 * 60 * 60 * 1000;

/** A form's `startsAt` and `endsAt`. Moving the start takes the end along. */
export function TimeSpanFields<Values extends FieldValues, Parsed>({
  form: {control},
}: {
  form: SchemaForm<Values, Parsed>;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'eventForm'});
  const starts = {control, name: 'startsAt' as Path<Values>};
  const ends = {control, name: 'endsAt' as Path<Values>};
  const start = Date.parse(useWatch(starts));
  const {field: end} = useController(ends);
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
      <DateTimeField {...starts} label={t('starts')} />
      <DateTimeField {...ends} label={t('ends')} />
    </FieldPair>
  );
}
