import type {Dimensions} from '@hitoase/contract/images';
import {useEffect, useState} from 'react';
import {Image} from 'react-native';

/** In pixels, once it is known. */
export function useImageDimensions(uri?: string): Dimensions | undefined {
  const [dimensions, setDimensions] = useState<Dimensions>();
  useEffect(() => {
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => setDimensions({width, height}),
        () => setDimensions(undefined),
      );
    }
  }, [uri]);
  return dimensions;
}
