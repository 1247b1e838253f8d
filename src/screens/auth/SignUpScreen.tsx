import {accountRoutes} from '@hitoase/contract/accounts';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import isMatch from 'lodash/isMatch';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmailField,
  GenderField,
  NewPasswordField,
  NicknameField,
  RegionField,
} from '../../components/form/accountFields';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {isEmailTaken, useSignUp} from '../../hooks/account/useSignIn';
import {useUpdateMe} from '../../hooks/account/useUpdateMe';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {askToConfirm} from '../../store/confirmation';
import {SignUpTerms} from './components/SignUpTerms';

type Props = StaticScreenProps<{inviteCode?: string} | undefined>;

export function SignUpScreen({route}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const linkedCode = route.params?.inviteCode ?? '';
  const signUp = useSignUp();
  const updateMe = useUpdateMe();

  /** Rethrows the refusal unless the user leaves to sign in. */
  async function offerSignIn(error: unknown, email: string): Promise<void> {
    const accepted =
      isEmailTaken(error) &&
      navigation.isFocused() &&
      (await askToConfirm({
        title: t('signUp.taken'),
        message: t('signUp.takenMessage'),
        action: t('signUp.goToSignIn'),
        dismissal: t('signUp.useAnother'),
      }));
    if (!accepted) {
      throw error;
    }
    navigation.reset({routes: [{name: 'SignIn', params: {email}}]});
  }

  const form = useSchemaForm(
    accountRoutes.signUp.input,
    {
      nickname: '',
      email: '',
      password: '',
      gender: null,
      inviteCode: linkedCode,
    },
    async fields => {
      const signedIn = await signUp
        .attempt(fields)
        .catch((error: unknown) => offerSignIn(error, fields.email));
      const {nickname, region, gender = null} = fields;
      // An earlier try may have made the account before the user changed these fields.
      if (signedIn && !isMatch(signedIn.user, {nickname, region, gender})) {
        await updateMe.attempt({nickname, region, gender});
      }
    },
  );
  const {control, setValue} = form;
  // The link may be tapped with the form half filled in.
  useEffect(() => setValue('inviteCode', linkedCode), [linkedCode, setValue]);

  return (
    <FormScreen
      form={form}
      title={t('signUp.title')}
      action={t('signUp.action')}
      note={t('signUp.agreement')}>
      <NicknameField
        control={control}
        name="nickname"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('account.password')}
      />
      <RegionField control={control} name="region" />
      <GenderField control={control} name="gender" />
      <TextField
        key={linkedCode}
        defaultValue={linkedCode}
        control={control}
        name="inviteCode"
        label={t('account.inviteCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        optional
      />
      <SignUpTerms />
    </FormScreen>
  );
}
