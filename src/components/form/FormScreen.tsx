import type {ReactNode} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import type {SchemaForm} from '../../hooks/useSchemaForm';
import {BottomBar} from '../BottomBar';
import {Screen} from '../Screen';
import {ScreenHeader} from '../ScreenHeader';
import {Typography} from '../Typography';
import {FormBody} from './FormBody';
import {SubmitButton} from './SubmitButton';

interface Props<Values extends FieldValues, Parsed> {
  form: SchemaForm<Values, Parsed>;
  title: string;
  action: string;
  /** What pressing the button agrees to. It is pinned with the button. */
  note?: string;
  children: ReactNode;
}

/** A screen of fields with its button pinned. Navigate away inside `save`. */
export function FormScreen<Values extends FieldValues, Parsed>({
  form,
  title,
  action,
  note,
  children,
}: Props<Values, Parsed>): ReactNode {
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  useLeaveGuard((isDirty || form.unanswered) && !isSubmitting, form.unanswered);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <FormBody form={form}>{children}</FormBody>
      <BottomBar>
        <SubmitButton form={form} label={action} />
        {note ? (
          <Typography variant="caption" tone="soft" className="text-center">
            {note}
          </Typography>
        ) : null}
      </BottomBar>
    </Screen>
  );
}
