import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../components/form/SelectField';
import {SwitchField} from '../../../components/form/SwitchField';
import {useOwnedTeams} from '../../../hooks/teams/useMyTeams';
import type {EventFormState} from './eventDraft';

/** Offered to those who own a team. */
export function HostTeamField({
  form: {control},
}: {
  form: EventFormState;
}): ReactNode {
  const {t} = useTranslation();
  const [chosen, membersOnly] = useWatch({
    control,
    name: ['hostTeamId', 'membersOnly'],
  });
  const owned = useOwnedTeams().map(({id, name}) => ({value: id, label: name}));
  return (
    (owned.length > 0 || Boolean(chosen)) && (
      <>
        <SelectField
          control={control}
          name="hostTeamId"
          label={t('eventForm.hostAs')}
          options={[{value: null, label: t('eventForm.myself')}, ...owned]}
        />
        {(Boolean(chosen) || membersOnly) && (
          <SwitchField
            control={control}
            name="membersOnly"
            label={t('teamEvents.membersOnly')}
            hint={t('teamEvents.membersOnlyHint')}
          />
        )}
      </>
    )
  );
}
