import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {FormScreen} from '../../components/form/FormScreen';
import {Typography} from '../../components/Typography';
import {useRequestEmailCode} from '../../hooks/account/useEmailCode';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {AddressCard} from './components/AddressCard';
import {EmailCodeForm} from './components/EmailCodeForm';

const noFields = z.object({});

export function ConfirmEmailScreen({
  route: {params},
}: StaticScreenProps<{email: string; hasCode: boolean}>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [hasCode, setHasCode] = useState(params.hasCode);
  const {attempt, run, pending} = useRequestEmailCode();
  const form = useSchemaForm(noFields, {}, async () => {
    await attempt();
    setHasCode(true);
  });
  const changeEmail = (): void =>
    navigation.dispatch(StackActions.replace('ChangeEmail'));

  return hasCode ? (
    <EmailCodeForm
      purpose="confirm"
      email={params.email}
      resend={{pending, run: onSent => run(undefined, onSent)}}
      onChangeEmail={changeEmail}
    />
  ) : (
    <FormScreen
      form={form}
      title={t('confirmEmail.title')}
      action={t('mailedCode.send')}>
      <Typography tone="soft">{t('confirmEmail.intro')}</Typography>
      <AddressCard email={params.email} onChange={changeEmail} />
    </FormScreen>
  );
}
