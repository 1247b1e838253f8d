import type {ReactNode} from 'react';
import type {FieldError} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Icon, type Glyph} from '../Icon';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {fieldBox} from './FieldFrame';

interface Props {
  label: string;
  text?: string;
  placeholder?: string;
  icon?: Glyph;
  error?: FieldError;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerBox({
  label,
  text,
  placeholder,
  icon,
  error,
  onPress,
}: Props): ReactNode {
  const {t} = useTranslation();
  const shown = text || placeholder || t('form.choose');
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      className={fieldBox(error)}
      onPress={onPress}>
      <Typography tone={text ? 'ink' : 'soft'} className="flex-1 py-2">
        {shown}
      </Typography>
      {icon && <Icon glyph={icon} size={18} />}
    </Touchable>
  );
}
