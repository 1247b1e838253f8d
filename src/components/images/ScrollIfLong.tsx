import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useImageDimensions} from '../../hooks/images/useImageDimensions';

/** Width over height. A phone's screen is broader than this. */
const NARROWEST_FITTED = 0.4;
/** A long picture starts below the viewer's buttons. */
const BUTTONS_HEIGHT = 76;

/** Fills its parent with a picture, but gives a long screenshot the full width and scrolls it. */
export function ScrollIfLong({
  uri,
  children,
}: PropsWithChildren<{uri?: string}>): ReactNode {
  const {top} = useSafeAreaInsets();
  const dimensions = useImageDimensions(uri);
  const aspectRatio = dimensions ? dimensions.width / dimensions.height : 1;
  const isLong = aspectRatio < NARROWEST_FITTED;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      tabIndex={isLong ? 0 : -1}
      contentContainerClassName="grow">
      <View
        className="w-full grow"
        style={isLong && {aspectRatio, marginTop: top + BUTTONS_HEIGHT}}>
        {children}
      </View>
    </ScrollView>
  );
}
