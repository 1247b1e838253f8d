import type {Image} from '@hitoase/contract/images';
import {useRef, useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Typography} from '../Typography';

interface Props {
  images: Image[];
  startAt?: number;
  /** Stays in place over the top of the image in view. */
  overlay?: (image?: Image) => ReactNode;
  children: (image: Image, index: number) => ReactNode;
}

/** Fills its parent with one image at a time, and swipes between them. */
export function PhotoPager({
  images,
  startAt = 0,
  overlay,
  children,
}: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [{width, height}, setBox] = useState({width: 0, height: 0});
  const [swipedTo, setSwipedTo] = useState(startAt);
  const page = Math.max(0, Math.min(swipedTo, images.length - 1));

  return (
    <View
      className="absolute inset-0"
      onLayout={({nativeEvent}) => setBox(nativeEvent.layout)}>
      {width > 0 && (
        <ScrollView
          ref={scroller}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({nativeEvent}) =>
            setSwipedTo(Math.round(nativeEvent.contentOffset.x / width))
          }
          onContentSizeChange={() =>
            scroller.current?.scrollTo({x: page * width, animated: false})
          }>
          {images.map((image, index) => (
            <View key={image.id} style={{width, height}}>
              {children(image, index)}
            </View>
          ))}
        </ScrollView>
      )}
      {overlay && (
        <View className="absolute inset-x-0 top-0">
          {overlay(images[page])}
        </View>
      )}
      {images.length > 1 && (
        <View className="absolute bottom-9 right-5 rounded-xl bg-scrim px-2.5 py-[3px]">
          <Typography variant="tag" tone="on-cover">
            {page + 1} / {images.length}
          </Typography>
        </View>
      )}
    </View>
  );
}
