import Logout from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components/ActionButton';
import {useSignOut} from '../../../hooks/account/useSignOut';
import {cachedMatch} from '../../../hooks/tournaments/tournamentCache';
import {useOutbox} from '../../../store/outbox';
import {isUnsent, useScoreboards} from '../../../store/scoreboards';
import {isSaved, useScoreDrafts} from '../../../store/scoreDrafts';

export function SignOutButton(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'signOut'});
  const signOut = useSignOut();
  const count = useOutbox(
    ({unsent}) => unsent.filter(({awaitsVerdict}) => !awaitsVerdict).length,
  );
  const hasUnsentScore = useScoreboards(scoreboards =>
    Object.values(scoreboards).some(
      scoreboard => scoreboard && isUnsent(scoreboard) && !scoreboard.displaced,
    ),
  );
  const hasUnsavedScore = useScoreDrafts(drafts =>
    Object.entries(drafts).some(
      ([matchId, draft]) =>
        draft &&
        !isSaved(draft, cachedMatch(draft.tournamentId ?? '', matchId)),
    ),
  );
  const losses = [
    count > 0 && t('unsent', {count}),
    hasUnsentScore && t('unsentScore'),
    hasUnsavedScore && t('unsavedScore'),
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
