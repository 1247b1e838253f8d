import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image as Picture, View} from 'react-native';
import {useStoredPhotoUri} from '../../../../hooks/chat/useStoredPhotoUri';

interface Props {
  id: string;
  /** Must set the size and corners. */
  className: string;
  children?: ReactNode;
}

/** A photo that is still only on this phone. */
export function StoredPhotoTile({id, className, children}: Props): ReactNode {
  const {t} = useTranslation();
  const uri = useStoredPhotoUri(id);
  return (
    <View className={clsx('overflow-hidden bg-raised', className)}>
      {uri ? (
        <Picture
          source={{uri}}
          aria-label={t('chat.unsentPhoto')}
          accessibilityIgnoresInvertColors
          className="absolute inset-0"
        />
      ) : null}
      {children}
    </View>
  );
}
