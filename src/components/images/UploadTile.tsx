import {clsx} from 'clsx';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image as Picture, View} from 'react-native';
import type {Upload} from '../../hooks/images/useUploads';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {RemovePhotoButton} from './RemovePhotoButton';

interface Props {
  upload: Upload;
  onRetry: (upload: Upload) => void;
  onRemove: (upload: Upload) => void;
  /** Gives its size. */
  className: string;
}

const VEIL = 'flex-1 items-center justify-center gap-1.5 bg-scrim pt-3';

/** A photo on its way to the server: its progress, or a way to try again. */
export function UploadTile({
  upload,
  onRetry,
  onRemove,
  className,
}: Props): ReactNode {
  const {t} = useTranslation();
  const percent = Math.round(upload.progress * 100);
  return (
    <View className={clsx('overflow-hidden rounded-2xl bg-outline', className)}>
      <Picture source={{uri: upload.uri}} className="absolute inset-0" />
      {upload.error ? (
        <Touchable className={VEIL} onPress={() => onRetry(upload)}>
          <Icon glyph={Refresh} tone="on-cover" />
          <Typography variant="tag" tone="on-cover">
            {t('actions.retry')}
          </Typography>
        </Touchable>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('photos.uploading')}
          aria-valuenow={percent}
          className={VEIL}>
          <Typography variant="tag" tone="on-cover">
            {percent}%
          </Typography>
          <View className="h-1 w-3/5 overflow-hidden rounded-full bg-outline">
            <View className="h-1 bg-accent" style={{width: `${percent}%`}} />
          </View>
        </View>
      )}
      <RemovePhotoButton onPress={() => onRemove(upload)} />
    </View>
  );
}
