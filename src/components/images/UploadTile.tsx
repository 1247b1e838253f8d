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
import {UploadProgress, OVERLAY_CLASSES} from './UploadProgress';

interface Props {
  upload: Upload;
  onRetry: (upload: Upload) => void;
  onRemove: (upload: Upload) => void;
  /** Must set the size. */
  className: string;
}

/** A photo on its way to the server: its progress, or a way to try again. */
export function UploadTile({
  upload,
  onRetry,
  onRemove,
  className,
}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <View className={clsx('overflow-hidden rounded-2xl bg-outline', className)}>
      <Picture source={{uri: upload.uri}} className="absolute inset-0" />
      {upload.error ? (
        <Touchable className={OVERLAY_CLASSES} onPress={() => onRetry(upload)}>
          <Icon glyph={Refresh} tone="on-cover" />
          <Typography variant="tag" tone="on-cover">
            {t('actions.retry')}
          </Typography>
        </Touchable>
      ) : (
        <UploadProgress progress={upload.progress} />
      )}
      <RemovePhotoButton onPress={() => onRemove(upload)} />
    </View>
  );
}
