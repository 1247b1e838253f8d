import {imageSides} from '@hitoase/contract/images';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

/** Saves an upright JPEG, no larger than the server keeps, and gives its address. */
export async function compressToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const longer = image.width > image.height ? 'width' : 'height';
  if (image[longer] > imageSides.full) {
    const original = image;
    image = await context.resize({[longer]: imageSides.full}).renderAsync();
    original.release();
  }
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.85,
  });
  image.release();
  context.release();
  return saved.uri;
}
