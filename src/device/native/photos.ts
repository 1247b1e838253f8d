import {launchImageLibrary} from 'react-native-image-picker';
import type {Photos} from '../photos';
import {compressToJpeg} from './compressToJpeg';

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
    const uri = await compressToJpeg(photo.uri);
    const form = new FormData();
    form.append('file', {uri, name: photo.fileName, type: 'image/jpeg'});
    return {uri, form};
  },
};
