import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactNode} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {SchemaForm} from '../../hooks/useSchemaForm';
import {ActionButton} from '../ActionButton';
import {Banner} from '../states/Banner';

interface Props<Values extends FieldValues, Parsed> {
  form: SchemaForm<Values, Parsed>;
  label: string;
  destructive?: boolean;
}

/** A form's button, under the reason why the last press did not go through. */
export function SubmitButton<Values extends FieldValues, Parsed>({
  form,
  label,
  destructive,
}: Props<Values, Parsed>): ReactNode {
  const {t} = useTranslation();
  const {errors, isSubmitting} = useFormState({control: form.control});
  return (
    <>
      {Object.keys(errors).length > 0 && (
        <Banner
          icon={Danger}
          tone="error"
          text={errors.root?.message ?? t('form.checkFields')}
        />
      )}
      <ActionButton
        needsNetwork
        variant={destructive ? 'danger' : 'fill'}
        label={label}
        pending={isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
