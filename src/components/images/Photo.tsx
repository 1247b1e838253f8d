import type {Image, ImageSize} from '@hitoase/contract/images';
import {clsx} from 'clsx';
import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import {useCallback, type ReactNode} from 'react';
import {Image as Picture, View} from 'react-native';
import {useImage} from '../../hooks/images/useImage';
import {Icon} from '../Icon';
import {CheckBadge, type BadgeStyle} from './CheckBadge';

interface Props {
  image: Image;
  size?: ImageSize;
  fit?: 'cover' | 'contain';
  badge?: BadgeStyle;
  /** Shows the Approved label as well as Checking and Removed. */
  showsApproval?: boolean;
  /** Drawn over the picture, unless that was rejected. */
  overlay?: (broken: boolean) => ReactNode;
  onLoad?: (uri?: string) => void;
  /** Must set the size and corners. */
  className: string;
}

/** Any uploaded image. What lies under it shows until it has loaded. */
export function Photo({
  image,
  size = 'thumbnail',
  fit = 'cover',
  badge = 'short',
  showsApproval,
  overlay,
  onLoad,
  className,
}: Props): ReactNode {
  const {status, inReview, uri, broken, onError} = useImage(image, size);
  const reportLoad = useCallback(() => onLoad?.(uri), [onLoad, uri]);
  return (
    <View className={clsx('overflow-hidden', className)}>
      {uri ? (
        <Picture
          // A recycled list row must not go on showing its last picture.
          key={image.id}
          source={{uri}}
          resizeMode={fit}
          // Android would shrink a long screenshot past reading.
          resizeMethod={fit === 'contain' ? 'none' : 'auto'}
          onError={onError}
          onLoad={reportLoad}
          accessibilityIgnoresInvertColors
          className="absolute inset-0"
        />
      ) : null}
      {status === 'rejected' && (
        <View className="flex-1 items-center justify-center bg-raised">
          <Icon glyph={GallerySlash} tone="soft" size={24} />
        </View>
      )}
      {(status !== 'approved' || showsApproval) && (
        <CheckBadge status={inReview ? 'inReview' : status} variant={badge} />
      )}
      {status !== 'rejected' && overlay?.(broken)}
    </View>
  );
}
