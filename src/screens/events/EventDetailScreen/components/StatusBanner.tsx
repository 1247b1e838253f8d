import type {EventDetail} from '@hitoase/contract/events';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  statusTagOf,
  statusTones,
} from '../../../../components/events/statusTag';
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

export function StatusBanner({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'event.banner'});
  const tag = statusTagOf(event);
  return (
    tag && (
      <Banner
        icon={icons[tag]}
        tone={statusTones[tag]}
        text={t(tag, {position: event.myEntry?.waitlistPosition})}
      />
    )
  );
}
