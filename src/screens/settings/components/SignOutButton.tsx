import Logout from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components/ActionButton';
import {useSignOut} from '../../../hooks/account/useSignOut';

export function SignOutButton(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'signOut'});
  const signOut = useSignOut();
  const question = {
    title: t('title'),
    message: t('message'),
    action: t('action'),
    needsNetwork: false,
  };
  return (
    <ActionButton
      variant="outline"
      icon={Logout}
      label={t('action')}
      pending={signOut.pending}
      onPress={() => signOut.confirmThenRun(question)}
    />
  );
}
