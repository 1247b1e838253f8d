import {accountRoutes} from '@hitoase/contract/accounts';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmailField} from '../../components/form/accountFields';
import {FormScreen} from '../../components/form/FormScreen';
import {Typography} from '../../components/Typography';
import {useRequestReset} from '../../hooks/account/usePasswordReset';
import {useSchemaForm} from '../../hooks/useSchemaForm';

export function ForgotPasswordScreen({
  route,
}: StaticScreenProps<{email?: string} | undefined>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const request = useRequestReset();
  const form = useSchemaForm(
    accountRoutes.requestReset.input,
    {email: route.params?.email ?? ''},
    async ({email}) => {
      await request.attempt({email});
      navigation.dispatch(StackActions.replace('NewPassword', {email}));
    },
  );

  return (
    <FormScreen
      form={form}
      title={t('reset.title')}
      action={t('mailedCode.send')}>
      <Typography tone="soft">{t('reset.intro')}</Typography>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
