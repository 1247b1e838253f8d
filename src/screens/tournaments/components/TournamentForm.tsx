import {TITLE_MAX, tournamentFormats} from '@hitoase/contract/events';
import type {RawInput} from '@hitoase/contract/route';
import {
  tournamentRoutes,
  type TournamentFields,
} from '@hitoase/contract/tournaments';
import type {ReactNode} from 'react';
import {useWatch, type DefaultValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components/ActionButton';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {FieldPair} from '../../../components/form/FieldPair';
import {FormScreen} from '../../../components/form/FormScreen';
import {SportField} from '../../../components/form/SportField';
import {TextField} from '../../../components/form/TextField';
import {VenueField} from '../../../components/venues/VenueField';
import {useSchemaForm} from '../../../hooks/useSchemaForm';

interface Props {
  title: string;
  defaults: DefaultValues<RawInput<typeof tournamentRoutes.create>>;
  save: (fields: TournamentFields) => Promise<unknown>;
}

export function TournamentForm({title, defaults, save}: Props): ReactNode {
  const {t} = useTranslation();
  const form = useSchemaForm(tournamentRoutes.create.input, defaults, save);
  const {control} = form;
  const [format, endsAt] = useWatch({control, name: ['format', 'endsAt']});

  return (
    <FormScreen form={form} title={title} action={t('actions.save')}>
      <TextField
        control={control}
        name="name"
        label={t('tournament.form.name')}
        max={TITLE_MAX}
      />
      <SportField control={control} name="sport" />
      <ChoiceField
        control={control}
        name="format"
        label={t('tournament.form.format')}
        hint={t(`tournament.explained.${format}`)}
        options={tournamentFormats.map(value => ({
          value,
          label: t(`tournamentFormats.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="maxTeams"
        label={t('tournament.form.maxTeams')}
        hint={t('tournament.form.maxTeamsHint')}
        inputMode="numeric"
      />
      <FieldPair>
        <DateTimeField
          control={control}
          name="startsAt"
          label={t('tournament.form.starts')}
        />
        <DateTimeField
          optional
          control={control}
          name="endsAt"
          label={t('tournament.form.ends')}
          hint={endsAt ? undefined : t('tournament.form.endsHint')}
        />
      </FieldPair>
      {endsAt ? (
        <ActionButton
          compact
          variant="text"
          label={t('tournament.form.clearEnd')}
          className="-my-3 self-end"
          onPress={() =>
            form.setValue('endsAt', null, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      ) : null}
      <VenueField form={form} name="venue" />
    </FormScreen>
  );
}
