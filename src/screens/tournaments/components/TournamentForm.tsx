import {
  CONDITION_NOTE_MAX,
  DESCRIPTION_MAX,
  PHOTOS_MAX,
  TITLE_MAX,
  tournamentFormats,
} from '@hitoase/contract/events';
import type {Image} from '@hitoase/contract/images';
import type {RawInput} from '@hitoase/contract/route';
import {
  tournamentRoutes,
  type TournamentFields,
} from '@hitoase/contract/tournaments';
import type {ReactNode} from 'react';
import {useWatch, type DefaultValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {FieldPair} from '../../../components/form/FieldPair';
import {FormScreen} from '../../../components/form/FormScreen';
import {useGenderConditionOptions} from '../../../components/form/options';
import {PhotoField} from '../../../components/form/PhotoField';
import {SportField} from '../../../components/form/SportField';
import {TextField} from '../../../components/form/TextField';
import {SectionHeader} from '../../../components/SectionHeader';
import {VenueField} from '../../../components/venues/VenueField';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {OptionalMomentField} from './OptionalMomentField';

interface Props {
  title: string;
  defaults: DefaultValues<RawInput<typeof tournamentRoutes.create>>;
  photos?: Image[];
  /** Later the format changes on the plan screen, which shows the rules that go with it. */
  asksFormat?: boolean;
  save: (
    fields: TournamentFields,
    changes: Partial<TournamentFields>,
  ) => Promise<unknown>;
}

export function TournamentForm({
  title,
  defaults,
  photos = [],
  asksFormat,
  save,
}: Props): ReactNode {
  const {t} = useTranslation();
  const form = useSchemaForm(
    tournamentRoutes.create.input,
    {...defaults, photoIds: photos.map(({id}) => id)},
    save,
  );
  const {control} = form;
  const format = useWatch({control, name: 'format'});
  const genderConditions = useGenderConditionOptions();

  return (
    <FormScreen form={form} title={title} action={t('actions.save')}>
      <TextField
        control={control}
        name="name"
        label={t('tournament.form.name')}
        max={TITLE_MAX}
      />
      <SportField control={control} name="sport" />
      {asksFormat && (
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
      )}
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
        <OptionalMomentField
          control={control}
          name="endsAt"
          label={t('tournament.form.ends')}
          hint={t('tournament.form.endsHint')}
          clearLabel={t('tournament.form.clearEnd')}
        />
      </FieldPair>
      <VenueField form={form} name="venue" />
      <SectionHeader title={t('tournament.form.more')} />
      <FieldPair>
        <TextField
          optional
          control={control}
          name="feeYen"
          label={t('tournament.form.fee')}
          hint={t('tournament.form.feeHint')}
          inputMode="numeric"
        />
        <OptionalMomentField
          control={control}
          name="entriesCloseAt"
          label={t('tournament.form.deadline')}
          clearLabel={t('tournament.form.clearDeadline')}
        />
      </FieldPair>
      <ChoiceField
        control={control}
        name="genderCondition"
        label={t('eventForm.gender')}
        options={genderConditions}
      />
      <TextField
        optional
        control={control}
        name="levelNote"
        label={t('eventForm.level')}
        placeholder={t('eventForm.levelExample')}
        max={CONDITION_NOTE_MAX}
      />
      <TextField
        optional
        multiline
        control={control}
        name="description"
        label={t('tournament.form.description')}
        placeholder={t('tournament.form.descriptionExample')}
        max={DESCRIPTION_MAX}
      />
      <PhotoField
        optional
        form={form}
        name="photoIds"
        max={PHOTOS_MAX}
        label={t('eventForm.photos')}
        initial={photos}
      />
    </FormScreen>
  );
}
