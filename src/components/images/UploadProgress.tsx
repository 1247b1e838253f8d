import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Typography} from '../Typography';

export const OVERLAY_CLASSES =
  'flex-1 items-center justify-center gap-1.5 bg-scrim pt-3';

/** Lies over a photo while it is uploaded. `progress` runs from 0 to 1. */
export function UploadProgress({progress}: {progress: number}): ReactNode {
  const {t} = useTranslation();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photos.uploading')}
      aria-valuenow={percent}
      className={OVERLAY_CLASSES}>
      <Typography variant="tag" tone="on-cover">
        {percent}%
      </Typography>
      <View className="h-1 w-3/5 overflow-hidden rounded-full bg-outline">
        <View className="h-1 bg-accent" style={{width: `${percent}%`}} />
      </View>
    </View>
  );
}
