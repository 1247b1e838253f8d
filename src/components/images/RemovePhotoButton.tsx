import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

export function RemovePhotoButton({onPress}: {onPress: () => void}): ReactNode {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('photos.remove')}
      className="absolute right-0 top-0 h-11 w-11 items-end p-1.5"
      onPress={onPress}>
      <View className="rotate-45 rounded-full bg-scrim p-[3px]">
        <Icon glyph={Add} tone="on-cover" size={18} />
      </View>
    </Touchable>
  );
}
