import {
  accountRoutes,
  NICKNAME_MAX,
  PASSWORD_MIN,
} from '@hitoase/contract/accounts';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../components/form/ChoiceField';
import {FormScreen} from '../../components/form/FormScreen';
import {
  useGenderOptions,
  useRegionOptions,
} from '../../components/form/options';
import {PasswordField} from '../../components/form/PasswordField';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {useSignUp} from '../../hooks/account/useSignIn';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {EmailField} from './components/EmailField';

type Props = StaticScreenProps<{inviteCode?: string} | undefined>;

export function SignUpScreen({route}: Props): ReactNode {
  const {t} = useTranslation();
  const regions = useRegionOptions();
  const genders = [
    {value: null, label: t('genders.unset')},
    ...useGenderOptions(),
  ];
  const form = useSchemaForm(
    accountRoutes.signUp.input,
    {
      nickname: '',
      email: '',
      password: '',
      gender: null,
      inviteCode: route.params?.inviteCode ?? '',
    },
    useSignUp().attempt,
  );
  const {control} = form;

  return (
    <FormScreen
      form={form}
      title={t('signUp.title')}
      action={t('signUp.action')}>
      <TextField
        control={control}
        name="nickname"
        label={t('account.nickname')}
        hint={t('account.nicknameHint')}
        max={NICKNAME_MAX}
        autoComplete="nickname"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.password')}
        hint={t('account.passwordHint', {min: PASSWORD_MIN})}
        autoComplete="new-password"
      />
      <SelectField
        control={control}
        name="region"
        label={t('account.region')}
        options={regions}
      />
      <ChoiceField
        control={control}
        name="gender"
        label={t('account.gender')}
        hint={t('account.genderHint')}
        options={genders}
        optional
      />
      <TextField
        control={control}
        name="inviteCode"
        label={t('account.inviteCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        optional
      />
    </FormScreen>
  );
}
