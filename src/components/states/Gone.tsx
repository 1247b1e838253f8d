import SearchStatus from 'iconsax-react-nativejs/dist/esm/SearchStatus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useGoneReason} from '../../hooks/notifications/useGoneReason';
import {useFindGame} from '../../hooks/useFindGame';
import {EmptyState} from './EmptyState';

/** In place of something that the server no longer shows to this user. */
export function Gone({compact}: {compact?: boolean}): ReactNode {
  const {t} = useTranslation();
  const findGame = useFindGame();
  const {reason, loading} = useGoneReason();
  const unexplained = loading ? '' : t('errors.not-found');
  return (
    <EmptyState
      compact={compact}
      icon={SearchStatus}
      title={t('states.gone')}
      message={reason ? t(`notifications.gone.${reason}`) : unexplained}
      action={findGame}
    />
  );
}
