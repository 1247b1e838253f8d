import {CONDITION_NOTE_MAX} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {FieldPair} from '../../../components/form/FieldPair';
import {useGenderConditionOptions} from '../../../components/form/options';
import {SwitchField} from '../../../components/form/SwitchField';
import {TextField} from '../../../components/form/TextField';
import type {EventFormState} from './eventDraft';

export function ConditionFields({
  form: {control},
}: {
  form: EventFormState;
}): ReactNode {
  const {t} = useTranslation();
  const conditions = useGenderConditionOptions();
  return (
    <>
      <ChoiceField
        control={control}
        name="genderCondition"
        label={t('eventForm.gender')}
        options={conditions}
      />
      <SwitchField
        control={control}
        name="beginnersWelcome"
        label={t('beginners.welcome')}
        hint={t('beginners.hint')}
      />
      <FieldPair>
        <TextField
          control={control}
          name="levelNote"
          label={t('eventForm.level')}
          placeholder={t('eventForm.levelExample')}
          max={CONDITION_NOTE_MAX}
          optional
        />
        <TextField
          control={control}
          name="ageNote"
          label={t('eventForm.age')}
          placeholder={t('eventForm.ageExample')}
          max={CONDITION_NOTE_MAX}
          optional
        />
      </FieldPair>
    </>
  );
}
