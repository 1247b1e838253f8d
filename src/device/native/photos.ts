import {launchImageLibrary} from 'react-native-image-picker';
import type {Photos} from '../photos';
import {compressPhoto} from './compressPhoto';

export const photos: Photos = {
  async pick(limit) {
    const {assets = [], errorCode} = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
    });
    if (errorCode) {
      throw new Error(errorCode);
    }
    // Before Android 13, the picker keeps to no limit above one.
    return assets
      .slice(0, limit)
      .flatMap(({uri, fileName = 'photo.jpg'}) => (uri ? {uri, fileName} : []));
  },
  async compress(photo) {
    const file = await compressPhoto(photo.uri);
    const form = new FormData();
    form.append('file', {...file, name: photo.fileName});
    return {...file, form};
  },
};
