import {accountRoutes} from '@hitoase/contract/accounts';
import {
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {EmailField} from '../../components/form/accountFields';
import {FormBody} from '../../components/form/FormBody';
import {PasswordField} from '../../components/form/PasswordField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {Screen} from '../../components/Screen';
import {Banner} from '../../components/states/Banner';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {Typography} from '../../components/Typography';
import {openAboutPage} from '../../device/openAboutPage';
import {useSignIn} from '../../hooks/account/useSignIn';
import {useBottomClearance} from '../../hooks/useBottomClearance';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useSession} from '../../store/session';
import {WelcomeHero} from './components/WelcomeHero';

export function SignInScreen({
  route,
}: StaticScreenProps<{email?: string} | undefined>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const paddingBottom = useBottomClearance();
  const endedBecause = useSession(state => state.endedBecause);
  const form = useSchemaForm(
    accountRoutes.signIn.input,
    {email: route.params?.email ?? '', password: ''},
    useSignIn().attempt,
  );

  return (
    <Screen>
      {focused && <StatusBar barStyle="light-content" />}
      <FormBody bare form={form}>
        <WelcomeHero />
        <View className="-mt-6 gap-3 rounded-t-3xl bg-page px-5 pt-6">
          <Typography role="heading" variant="heading">
            {t('signIn.title')}
          </Typography>
          {endedBecause ? (
            <Banner icon={InfoCircle} tone="warning" text={endedBecause} />
          ) : null}
          <EmailField
            control={form.control}
            name="email"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            name="password"
            label={t('account.password')}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={form.submit}
          />
          <View className="-mt-2 flex-row flex-wrap justify-between">
            <ActionButton
              variant="text"
              compact
              label={t('about.contact.title')}
              onPress={() => openAboutPage('contact')}
            />
            <ActionButton
              variant="text"
              compact
              label={t('signIn.forgot')}
              onPress={() =>
                navigation.navigate('ForgotPassword', {
                  email: form.getValues('email'),
                })
              }
            />
          </View>
        </View>
      </FormBody>
      <View className="gap-2.5 px-5 pt-2" style={{paddingBottom}}>
        <OfflineBanner />
        <SubmitButton form={form} label={t('signIn.title')} />
        <ActionButton
          variant="outline"
          label={t('signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </Screen>
  );
}
