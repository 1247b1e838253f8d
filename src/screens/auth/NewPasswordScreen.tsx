import {accountRoutes} from '@hitoase/contract/accounts';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {NewPasswordField} from '../../components/form/accountFields';
import {FormScreen} from '../../components/form/FormScreen';
import {MailedCodeField} from '../../components/form/MailedCodeField';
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
  const {run, pending} = useRequestReset();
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
      <MailedCodeField
        control={form.control}
        name="code"
        resend={{pending, run: onSent => run({email}, onSent)}}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('reset.newPassword')}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
