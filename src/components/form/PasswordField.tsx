import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import {useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../IconButton';
import {TextField, type TextFieldProps} from './TextField';

export function PasswordField<Values extends FieldValues, Parsed>(
  props: TextFieldProps<Values, Parsed>,
): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'form'});
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={shown ? Eye : EyeSlash}
          label={t(shown ? 'hideTyping' : 'showTyping')}
          onPress={() => setShown(!shown)}
          className="-mr-2.5"
        />
      }
      {...props}
    />
  );
}
