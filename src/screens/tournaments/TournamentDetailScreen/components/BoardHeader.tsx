import {sharePath} from '@hitoase/contract/links';
import type {Tournament} from '@hitoase/contract/tournamentState';
import Monitor from 'iconsax-react-nativejs/dist/esm/Monitor';
import Share from 'iconsax-react-nativejs/dist/esm/Share';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {VisitorMenu} from '../../../../components/safety/VisitorMenu';
import {ScreenHeader} from '../../../../components/ScreenHeader';
import {ShareButton} from '../../../../components/ShareButton';
import {shareLink} from '../../../../device/shareLink';
import {useSheet} from '../../../../hooks/useSheet';
import {BoardStatus} from './BoardStatus';
import {OrganiserMenu} from './OrganiserMenu';
import {SpectatorSheet} from './SpectatorSheet';

interface Props extends Pick<
  Tournament,
  'id' | 'name' | 'organiser' | 'hidden' | 'shareKey' | 'spectatorUrl'
> {
  inSync: boolean;
  organising: boolean;
  inCharge: boolean;
}

export const BoardHeader = memo(
  ({
    id,
    name,
    organiser,
    hidden,
    shareKey,
    spectatorUrl,
    inSync,
    organising,
    inCharge,
  }: Props): ReactNode => {
    const {t} = useTranslation();
    const [spectators, openSpectators] = useSheet();
    const path = sharePath('tournaments', {id, shareKey});
    const share = {
      icon: Share,
      label: t('tournament.share'),
      onPress: () => shareLink(path, name),
    };
    const spectate = {
      icon: Monitor,
      label: t('spectators.title'),
      caption: t('spectators.caption'),
      onPress: openSpectators,
    };
    return (
      <ScreenHeader title={name} subtitle={<BoardStatus inSync={inSync} />}>
        {inCharge ? (
          <OrganiserMenu />
        ) : organising ? (
          !hidden && <ShareButton path={path} message={name} />
        ) : (
          <>
            <VisitorMenu
              kind="tournament"
              id={id}
              title={name}
              host={organiser}
              first={spectatorUrl ? [spectate, share] : [share]}
            />
            <SpectatorSheet {...spectators} />
          </>
        )}
      </ScreenHeader>
    );
  },
);
