import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AnnouncementBar} from '../../../../components/announcements/AnnouncementBar';
import {Banner} from '../../../../components/states/Banner';
import {OfflineBanner} from '../../../../components/states/OfflineBanner';
import {useIsShort} from '../../../../hooks/useIsShort';
import {useBoard} from '../useBoard';

const PLACE = 'mx-5 mt-3';

export function BoardBanners(): ReactNode {
  const {t} = useTranslation();
  const {eventId, hidden, status, finishedEarly} = useBoard().tournament;
  const short = useIsShort();
  return (
    <>
      {hidden && (
        <Banner
          icon={EyeSlash}
          tone="error"
          text={t('event.banner.hidden')}
          className={PLACE}
        />
      )}
      {status === 'cancelled' && (
        <Banner
          icon={CloseCircle}
          tone="error"
          text={t('errors.tournament-cancelled')}
          className={PLACE}
        />
      )}
      {finishedEarly && (
        <Banner
          icon={InfoCircle}
          tone="ink"
          text={t('tournament.finishedEarly')}
          className={PLACE}
        />
      )}
      <AnnouncementBar
        eventId={eventId}
        lines={short ? 1 : 2}
        className={PLACE}
      />
      {/* Before the draw, the bottom bar says that the phone is offline. */}
      {status !== 'entry' && <OfflineBanner className={PLACE} />}
    </>
  );
}
