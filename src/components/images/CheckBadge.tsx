import type {ImageStatus} from '@hitoase/contract/images';
import {clsx} from 'clsx';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../Icon';
import {Typography} from '../Typography';

const icons = {
  pending: Clock,
  inReview: Eye,
  approved: TickCircle,
  rejected: CloseCircle,
};

const placements = {
  short: 'items-center justify-end px-0.5 pb-1.5',
  long: 'items-start justify-end p-2',
  /** Clear of the sheet that overlaps a cover's lower edge. */
  cover: 'items-start justify-end pb-9 pl-5 pr-20',
  icon: 'items-center justify-center',
};

export type BadgeStyle = keyof typeof placements;

interface Props {
  status: ImageStatus | 'inReview';
  variant: BadgeStyle;
}

/** Lies over a photo, and shows its uploader the status of its check. */
export function CheckBadge({status, variant}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'photos.status'});
  const explained =
    (status === 'pending' || status === 'inReview') && variant !== 'short';
  return (
    <View className={clsx('absolute inset-0', placements[variant])}>
      <View
        aria-live="polite"
        className={clsx(
          'max-w-full flex-row items-center gap-1 rounded-xl bg-scrim py-[3px]',
          variant === 'icon' ? 'px-[3px]' : 'px-2',
        )}>
        <Icon glyph={icons[status]} tone="on-cover" size={13} bold />
        {variant !== 'icon' && (
          <Typography
            variant="tag"
            tone="on-cover"
            maxFontSizeMultiplier={1.1}
            className="shrink">
            {t(explained ? `${status}Explained` : status)}
          </Typography>
        )}
      </View>
    </View>
  );
}
