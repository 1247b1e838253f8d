import {accountRoutes} from '@hitoase/contract/accounts';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/ActionButton';
import {NewPasswordField} from '../../components/form/accountFields';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {Typography} from '../../components/Typography';
import {
  useConfirmReset,
  useRequestReset,
} from '../../hooks/account/usePasswordReset';
import {useSignIn} from '../../hooks/account/useSignIn';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {popToast} from '../../utils/toast';

export function NewPasswordScreen({
  route,
}: StaticScreenProps<{email: string}>): ReactNode {
  const {email} = route.params;
  const {t} = useTranslation();
  const request = useRequestReset();
  const confirm = useConfirmReset();
  const signIn = useSignIn();
  const form = useSchemaForm(
    accountRoutes.confirmReset.input,
    {email, code: '', password: ''},
    async values => {
      await confirm.attempt(values);
      popToast(t('reset.changed'));
      await signIn.attempt({email, password: values.password});
    },
  );

  return (
    <FormScreen form={form} title={t('reset.title')} action={t('reset.save')}>
      <Typography tone="soft">{t('reset.sent', {email})}</Typography>
      <TextField
        control={form.control}
        name="code"
        label={t('reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('reset.newPassword')}
        onSubmitEditing={form.submit}
      />
      <ActionButton
        variant="text"
        compact
        needsNetwork
        label={t('reset.resend')}
        pending={request.pending}
        className="self-start"
        onPress={() => request.run({email}, () => popToast(t('reset.resent')))}
      />
    </FormScreen>
  );
}
