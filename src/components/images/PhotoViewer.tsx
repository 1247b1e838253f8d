import type {Image} from '@hitoase/contract/images';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {SheetState} from '../../hooks/useSheet';
import {SchemeContext} from '../../hooks/useTheme';
import {IconButton} from '../IconButton';
import {ThemeScope} from '../ThemeScope';
import {TopBar} from '../TopBar';
import {Photo} from './Photo';
import {PhotoPager} from './PhotoPager';
import {PinchToZoom} from './PinchToZoom';

interface Props extends SheetState {
  images: Image[];
  startAt?: number;
}

/** Whole photos on a dark, full screen. */
export function PhotoViewer({
  images,
  startAt,
  open,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <Modal
      visible={open}
      aria-label={t('photos.viewer')}
      animationType={still ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView>
        <SchemeContext value="dark">
          <ThemeScope className="flex-1 bg-page">
            <View className="flex-1" style={{marginBottom: bottom}}>
              <PhotoPager images={images} startAt={startAt}>
                {image => (
                  <PinchToZoom>
                    <Photo
                      image={image}
                      size="full"
                      fit="contain"
                      badge="cover"
                      className="flex-1"
                    />
                  </PinchToZoom>
                )}
              </PhotoPager>
              <TopBar>
                <IconButton
                  icon={CloseCircle}
                  label={t('actions.close')}
                  onPress={onClose}
                />
              </TopBar>
            </View>
          </ThemeScope>
        </SchemeContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
