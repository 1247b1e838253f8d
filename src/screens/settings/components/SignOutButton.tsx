import Logout from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components/ActionButton';
import {useSignOut} from '../../../hooks/account/useSignOut';
import {useOutbox} from '../../../store/outbox';

export function SignOutButton(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'signOut'});
  const signOut = useSignOut();
  const count = useOutbox(
    ({unsent}) => unsent.filter(({awaitsVerdict}) => !awaitsVerdict).length,
  );
  const question = {
    title: t('title'),
    message: count > 0 ? t('unsent', {count}) : t('message'),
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
