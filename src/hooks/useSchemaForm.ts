import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useRef, useState} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {ApiError, hasCode, isTransient} from '../services/apiError';
import {trackChanges} from '../utils/trackChanges';
import {popToast} from '../utils/toast';

export type SchemaForm<Typed extends FieldValues, Parsed> = UseFormReturn<
  Typed,
  unknown,
  Parsed
> & {
  submit: () => void;
  /** A save got no answer, so it may have gone through. */
  unanswered: boolean;
  /** Makes a press of Save wait for work that will still change a value. */
  waitFor: (work: Promise<unknown>) => void;
};

/**
 * A form checked by the contract's schema, with refusals shown at their fields.
 * A form that edits sends `changes`, which undo nothing that another device saved.
 */
export function useSchemaForm<
  Typed extends FieldValues,
  Parsed extends FieldValues,
>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
  save: (values: Parsed, changes: Partial<Parsed>) => Promise<unknown>,
): SchemaForm<Typed, Parsed> {
  const {t} = useTranslation();
  const [changesOf] = useState(() => trackChanges<Parsed>(defaultValues));
  const [unanswered, setUnanswered] = useState(false);
  const unfinished = useRef<Array<Promise<unknown>>>([]);
  const form: UseFormReturn<Typed, unknown, Parsed> = useForm<
    Typed,
    unknown,
    Parsed
  >({
    defaultValues,
    // Focus would skip a refused picker and scroll to a later text field.
    shouldFocusError: false,
    async resolver(_, ...rest) {
      await Promise.allSettled(unfinished.current);
      return zodResolver(schema)(form.getValues(), ...rest);
    },
  });

  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);

  function showRefusal(error: Error): void {
    if (hasCode(error, 'unavailable')) {
      setUnanswered(true);
    }
    const problems = Object.entries(
      error instanceof ApiError ? error.fields : {},
    ).filter(([name]) => name in form.getValues());
    for (const [name, message] of problems) {
      form.setError(name as Path<Typed>, {type: 'server', message});
    }
    if (problems.length === 0) {
      form.setError('root', {message: error.message});
    }
    // The user left during the save. The retry prompt reports the other failures.
    if (!open.current && !isTransient(error)) {
      const reason = problems[0]?.[1] ?? error.message;
      popToast(t('form.notSaved', {reason}), 'error');
    }
  }

  const {isSubmitting} = form.formState;
  const submit = form.handleSubmit(values =>
    save(values, changesOf(values)).catch(showRefusal),
  );
  return {
    ...form,
    unanswered,
    waitFor: work => void unfinished.current.push(work),
    submit: () => void (isSubmitting || submit()),
  };
}
