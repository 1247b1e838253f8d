import {storedLength} from '@hitoase/contract/images';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import type {PhotoFile} from '../photos';

const JPEG_OR_HEIC = /^(\xff\xd8|[^]{4}ftyphei)/;

/** By its first bytes: the pickers go by the name, or call what they don't know JPEG. */
async function isFromCamera(uri: string): Promise<boolean> {
  const file = await (await fetch(uri)).blob();
  // Only the slice crosses into JavaScript. A phone's blob has no `arrayBuffer`.
  const start = await new Response(file.slice(0, 12)).arrayBuffer();
  return JPEG_OR_HEIC.test(String.fromCharCode(...new Uint8Array(start)));
}

/** Saves an upright copy, no larger than the server keeps. */
export async function compressPhoto(uri: string): Promise<PhotoFile> {
  // JPEG would turn a logo's transparent parts black; the server makes them white.
  const format = (await isFromCamera(uri)) ? SaveFormat.JPEG : SaveFormat.WEBP;
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const longer = image.width > image.height ? 'width' : 'height';
  const length = storedLength(image, 'full');
  if (image[longer] > length) {
    const original = image;
    image = await context.resize({[longer]: length}).renderAsync();
    original.release();
  }
  const saved = await image.saveAsync({format, compress: 0.85});
  image.release();
  context.release();
  return {uri: saved.uri, type: `image/${format}`};
}
