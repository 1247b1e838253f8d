import {
  DESCRIPTION_MAX,
  eventRoutes,
  PHOTOS_MAX,
  TITLE_MAX,
  type EventFields,
} from '@hitoase/contract/events';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldPair} from '../../../components/form/FieldPair';
import {FormScreen} from '../../../components/form/FormScreen';
import {PhotoField} from '../../../components/form/PhotoField';
import {SportField} from '../../../components/form/SportField';
import {TextField} from '../../../components/form/TextField';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {Banner} from '../../../components/states/Banner';
import {VenueField} from '../../../components/venues/VenueField';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useSheet} from '../../../hooks/useSheet';
import {ConditionFields} from './ConditionFields';
import type {EventDraft} from './eventDraft';
import {HostTeamField} from './HostTeamField';
import {RepeatField} from './RepeatField';
import {TimeSpanFields} from './TimeSpanFields';
import {useScopeOptions} from './useScopeOptions';

interface Props {
  title: string;
  draft: EventDraft;
  isNew?: boolean;
  warning?: string;
  save: (event: EventFields, changes: Partial<EventFields>) => Promise<void>;
}

export function EventForm({
  title,
  draft,
  isNew,
  warning,
  save,
}: Props): ReactNode {
  const {t} = useTranslation();
  const laterWeeks = isNew ? 0 : (draft.laterWeeks ?? 0);
  const scopes = useScopeOptions(laterWeeks);
  const scope = useRef<{andLater: boolean}>(undefined);
  const [scopeSheet, askScope] = useSheet();
  const form = useSchemaForm(
    eventRoutes.create.input,
    {
      ...draft,
      feeYen: draft.feeYen ?? '',
      photoIds: draft.photos.map(({id}) => id),
    },
    (event, changes) => save(event, {...changes, ...scope.current}),
  );
  const {control} = form;
  const askThenSubmit = (): void =>
    void form.trigger().then(valid => (valid ? askScope() : form.submit()));

  return (
    <FormScreen
      form={laterWeeks > 0 ? {...form, submit: askThenSubmit} : form}
      title={title}
      action={t('actions.save')}>
      {warning ? <Banner icon={InfoCircle} tone="info" text={warning} /> : null}
      <PhotoField
        form={form}
        name="photoIds"
        max={PHOTOS_MAX}
        label={t('eventForm.photos')}
        initial={draft.photos}
        optional
      />
      <TextField
        control={control}
        name="title"
        label={t('eventForm.title')}
        placeholder={t('eventForm.titleExample')}
        max={TITLE_MAX}
      />
      <SportField control={control} name="sport" />
      <TimeSpanFields form={form} />
      {isNew && <RepeatField form={form} />}
      <VenueField form={form} name="venueName" />
      <FieldPair>
        <TextField
          control={control}
          name="feeYen"
          label={t('eventForm.fee')}
          placeholder={t('eventForm.feeExample')}
          hint={t('eventForm.feeHint')}
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="capacity"
          label={t('eventForm.capacity')}
          placeholder={t('eventForm.capacityExample')}
          hint={t('eventForm.capacityHint')}
          inputMode="numeric"
        />
      </FieldPair>
      <ConditionFields form={form} />
      <TextField
        control={control}
        name="description"
        label={t('eventForm.description')}
        placeholder={t('eventForm.descriptionExample')}
        max={DESCRIPTION_MAX}
        multiline
        optional
      />
      <HostTeamField form={form} />
      <OptionSheet
        {...scopeSheet}
        title={t('series.saveFor')}
        message={t('series.saveForMessage')}
        options={scopes}
        onPick={andLater => {
          scope.current = {andLater};
          form.submit();
        }}
      />
    </FormScreen>
  );
}
