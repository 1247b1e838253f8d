import type {EventDetail} from '@hitoase/contract/events';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  standingOf,
  standingTones,
} from '../../../../components/events/standing';
import {Banner} from '../../../../components/states/Banner';

const icons = {
  cancelled: CloseCircle,
  hidden: EyeSlash,
  removed: CloseCircle,
  finished: Flag,
  missed: Flag,
  joined: TickCircle,
  waitlisted: Timer1,
};

export function StandingBanner({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'event.banner'});
  const standing = standingOf(event);
  return (
    standing && (
      <Banner
        icon={icons[standing]}
        tone={standingTones[standing]}
        text={t(standing, {position: event.myEntry?.waitlistPosition})}
      />
    )
  );
}
