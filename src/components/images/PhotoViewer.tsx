import type {Image} from '@hitoase/contract/images';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import {
  useEffect,
  useEffectEvent,
  type ComponentProps,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCurrentImages} from '../../hooks/images/useCurrentImages';
import type {SheetState} from '../../hooks/useSheet';
import {SchemeContext} from '../../hooks/useTheme';
import {askToReport} from '../../store/safety';
import {IconButton} from '../IconButton';
import {ThemeScope} from '../ThemeScope';
import {TopBar} from '../TopBar';
import {PhotoPager} from './PhotoPager';
import {WholePhoto} from './WholePhoto';

interface Props extends SheetState {
  images: Image[];
  startAt?: number;
  /** Offers Report. Set it when the photos are someone else's. */
  reportable?: boolean;
}

/** Drops a photo that is hidden or removed while the viewer is open. */
function Pages({
  images,
  onEmpty,
  ...pager
}: Omit<ComponentProps<typeof PhotoPager>, 'children'> & {
  onEmpty: () => void;
}): ReactNode {
  const {usable} = useCurrentImages(images);
  const empty = usable.length === 0;
  const reportEmpty = useEffectEvent(onEmpty);
  useEffect(() => {
    if (empty) {
      reportEmpty();
    }
  }, [empty]);
  return (
    <PhotoPager images={usable} {...pager}>
      {image => <WholePhoto image={image} />}
    </PhotoPager>
  );
}

/** Whole photos on a dark, full screen. */
export function PhotoViewer({
  images,
  startAt,
  reportable,
  open,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const still = useReducedMotion();

  const buttons = (image?: Image): ReactNode => (
    <TopBar>
      <IconButton
        icon={CloseCircle}
        label={t('actions.close')}
        onPress={onClose}
      />
      {reportable && image && (
        <IconButton
          icon={Flag}
          label={t('reporting.image')}
          className="ml-auto"
          onPress={() => {
            // Closed first, since the report sheet would open beneath this Modal.
            onClose();
            askToReport({kind: 'image', id: image.id});
          }}
        />
      )}
    </TopBar>
  );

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
              <Pages
                images={images}
                startAt={startAt}
                overlay={buttons}
                onEmpty={onClose}
              />
            </View>
          </ThemeScope>
        </SchemeContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
