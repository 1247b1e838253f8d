import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import type {StaticParamList} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ConfirmSheet} from '../components/sheets/ConfirmSheet';
import {SheetLayer} from '../components/sheets/SheetLayer';
import {TapShield} from '../components/TapShield';
import {ForgotPasswordScreen} from '../screens/auth/ForgotPasswordScreen';
import {NewPasswordScreen} from '../screens/auth/NewPasswordScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {SignUpScreen} from '../screens/auth/SignUpScreen';
import {useMyId} from '../store/session';
import {frontScreenOnly} from './frontScreenOnly';
import {signedInScreens} from './signedInScreens';
import {SignedInShell} from './SignedInShell';

const useSignedIn = (): boolean => Boolean(useMyId());
const useSignedOut = (): boolean => !useMyId();

export const rootStack = createNativeStackNavigator({
  screenOptions: {headerShown: false},
  // Sheets stand inside the navigator, so that their content can navigate.
  layout: ({children, state}) => (
    <>
      <BottomSheetModalProvider>
        <SheetLayer className="flex-1">
          <SignedInShell screenName={state.routes[state.index]?.name}>
            {children}
          </SignedInShell>
        </SheetLayer>
        <ConfirmSheet />
      </BottomSheetModalProvider>
      <TapShield screenKey={state.routes[state.index]?.key} />
    </>
  ),
  UNSTABLE_router: frontScreenOnly,
  groups: {
    SignedIn: {if: useSignedIn, screens: signedInScreens},
    SignedOut: {
      if: useSignedOut,
      screens: {
        SignIn: {screen: SignInScreen, linking: 'sign-in'},
        SignUp: {screen: SignUpScreen, linking: 'sign-up/:inviteCode?'},
        ForgotPassword: {
          screen: ForgotPasswordScreen,
          linking: 'forgot-password',
        },
        NewPassword: {
          screen: NewPasswordScreen,
          linking: 'new-password/:email',
        },
      },
    },
  },
});

export type RootParams = StaticParamList<typeof rootStack>;
