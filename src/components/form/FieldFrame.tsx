import {clsx} from 'clsx';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ReactNode,
} from 'react';
import type {Control, FieldError, FieldValues, Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {describeIssue} from '../../../translations/translator';
import {Typography} from '../Typography';

interface Labelled {
  label: string;
  hint?: string;
  optional?: boolean;
}

export interface FieldProps<
  Values extends FieldValues,
  Parsed,
> extends Labelled {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
}

interface Props extends Labelled {
  /** Shown at the end of the label's line. */
  note?: ReactNode;
  error?: FieldError;
  children: ReactNode;
}

/** The frames that show an error, for the form around them to scroll to. */
export const RefusedFields = createContext<Set<View> | null>(null);

/** The classes of an input's box. */
export const fieldBox = (error?: FieldError, focused?: boolean): string =>
  clsx(
    'min-h-12 flex-row items-center gap-2 rounded-2xl',
    focused ? 'border-2 px-[13px]' : 'border px-3.5',
    error ? 'border-error' : focused ? 'border-ink' : 'border-outline',
  );

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  optional,
  note,
  error,
  children,
}: Props): ReactNode {
  const {t} = useTranslation();
  // The server's messages are already translated.
  const problem =
    error?.message &&
    (error.type === 'server' ? error.message : describeIssue(t, error.message));
  const refused = useContext(RefusedFields);
  const frame = useRef<View>(null);

  useEffect(() => {
    const view = frame.current;
    if (problem && view) {
      refused?.add(view);
      return () => void refused?.delete(view);
    }
  }, [problem, refused]);

  return (
    <View ref={frame} collapsable={false} className="gap-1.5 pb-1">
      <View className="flex-row items-baseline gap-1.5">
        <Typography variant="label" tone={problem ? 'error' : 'ink'}>
          {label}
        </Typography>
        {optional && (
          <Typography variant="caption" tone="soft">
            {t('form.optional')}
          </Typography>
        )}
        {note ? (
          <Typography variant="caption" tone="soft" className="ml-auto">
            {note}
          </Typography>
        ) : null}
      </View>
      {children}
      {problem ? (
        <Typography role="alert" variant="caption" tone="error">
          {problem}
        </Typography>
      ) : hint ? (
        <Typography variant="caption" tone="soft">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}
