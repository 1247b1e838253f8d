import {imageSides} from '@hitoase/contract/images';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import type {PhotoFile} from '../photos';

const CAMERA_TYPES = /^image\/(jpe?g|hei[cf])$/;

/** Saves an upright copy, no larger than the server keeps. */
export async function compressPhoto({
  uri,
  type,
}: PhotoFile): Promise<PhotoFile> {
  // JPEG would turn a logo's transparent parts black; the server makes them white.
  const format = CAMERA_TYPES.test(type) ? SaveFormat.JPEG : SaveFormat.WEBP;
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const longer = image.width > image.height ? 'width' : 'height';
  if (image[longer] > imageSides.full) {
    const original = image;
    image = await context.resize({[longer]: imageSides.full}).renderAsync();
    original.release();
  }
  const saved = await image.saveAsync({format, compress: 0.85});
  image.release();
  context.release();
  return {uri: saved.uri, type: `image/${format}`};
}
