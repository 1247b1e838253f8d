import {accountRoutes} from '@hitoase/contract/accounts';
import type {Input} from '@hitoase/contract/route';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmailField} from '../../components/form/accountFields';
import {FormScreen} from '../../components/form/FormScreen';
import {PasswordField} from '../../components/form/PasswordField';
import {Typography} from '../../components/Typography';
import {useRequestEmailChange} from '../../hooks/account/useEmailCode';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {EmailCodeForm} from './components/EmailCodeForm';

export function ChangeEmailScreen(): ReactNode {
  const {t} = useTranslation();
  // Kept here, as a new code needs the password again, and params are no place for one.
  const [sent, setSent] =
    useState<Input<typeof accountRoutes.requestEmailChange>>();
  const {attempt, run, pending} = useRequestEmailChange();
  const form = useSchemaForm(
    accountRoutes.requestEmailChange.input,
    {email: '', password: ''},
    async values => {
      await attempt(values);
      setSent(values);
    },
  );

  return sent ? (
    <EmailCodeForm
      purpose="change"
      email={sent.email}
      resend={{pending, run: onSent => run(sent, onSent)}}
      onChangeEmail={() => setSent(undefined)}
    />
  ) : (
    <FormScreen
      form={form}
      title={t('changeEmail.title')}
      action={t('mailedCode.send')}>
      <Typography tone="soft">{t('changeEmail.intro')}</Typography>
      <EmailField
        control={form.control}
        name="email"
        label={t('changeEmail.newEmail')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('changePassword.current')}
        autoComplete="current-password"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
