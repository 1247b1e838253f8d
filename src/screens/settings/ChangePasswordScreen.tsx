import {accountRoutes} from '@hitoase/contract/accounts';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {NewPasswordField} from '../../components/form/accountFields';
import {FormScreen} from '../../components/form/FormScreen';
import {PasswordField} from '../../components/form/PasswordField';
import {Typography} from '../../components/Typography';
import {useChangePassword} from '../../hooks/account/useChangePassword';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {popToast} from '../../utils/toast';

export function ChangePasswordScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const change = useChangePassword();
  const form = useSchemaForm(
    accountRoutes.changePassword.input,
    {currentPassword: '', password: ''},
    async passwords => {
      await change.attempt(passwords);
      popToast(t('reset.changed'));
      navigation.navigate('Settings', undefined, {pop: true});
    },
  );
  return (
    <FormScreen
      form={form}
      title={t('changePassword.title')}
      action={t('actions.save')}>
      <Typography tone="soft">{t('changePassword.intro')}</Typography>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('changePassword.current')}
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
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
