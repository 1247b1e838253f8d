import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {FieldPair} from '../../../components/form/FieldPair';
import {endAfterMove, type EventFormState} from './eventDraft';

export function TimeSpanFields({
  form: {
    control,
    getValues,
    setValue,
    formState: {isSubmitted},
  },
}: {
  form: EventFormState;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'eventForm'});
  const endChosen = useRef(false);
  const moveEnd = (start: string): void =>
    setValue('endsAt', endAfterMove(getValues(), start, endChosen.current), {
      shouldValidate: isSubmitted,
    });

  return (
    <FieldPair>
      <DateTimeField
        control={control}
        name="startsAt"
        label={t('starts')}
        onPick={moveEnd}
      />
      <DateTimeField
        control={control}
        name="endsAt"
        label={t('ends')}
        onPick={() => (endChosen.current = true)}
      />
    </FieldPair>
  );
}
