import {launchImageLibrary} from 'react-native-image-picker';
import type {Photos} from '../photos';

export const photos: Photos = {
  async pick(selectionLimit) {
    const {assets = []} = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
    });
    return assets.flatMap(({uri, fileName = 'photo.jpg'}) =>
      uri ? {uri, fileName} : [],
    );
  },
};
