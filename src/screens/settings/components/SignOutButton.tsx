import Logout from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components/ActionButton';
import {useSignOut} from '../../../hooks/account/useSignOut';
import {useOutbox} from '../../../store/outbox';
import {isUnsent, useScoreboards} from '../../../store/scoreboards';

export function SignOutButton(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'signOut'});
  const signOut = useSignOut();
  const count = useOutbox(
    ({unsent}) => unsent.filter(({awaitsVerdict}) => !awaitsVerdict).length,
  );
  const hasScore = useScoreboards(boards =>
    Object.values(boards).some(
      board => board && isUnsent(board) && !board.displaced,
    ),
  );
  const losses = [
    count > 0 && t('unsent', {count}),
    hasScore && t('unsentScore'),
  ];
  const question = {
    title: t('title'),
    message: losses.filter(Boolean).join('\n') || t('message'),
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
