import {
  IMAGE_MEGAPIXELS_MAX,
  storedLength,
  type ImageSize,
} from '@hitoase/contract/images';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {Refusal} from '../../platform/refusal';

// No other decoder, such as SVG's, ever reads an upload.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map(
    format => `VipsForeignLoad${format}Buffer`,
  ),
});
// Each picture is seen once, so a cache would only hold memory.
sharp.cache(false);

// Bounds memory, and leaves threads for passwords and file access.
const twoAtATime = pLimit(2);

async function toJpeg(bytes: Buffer, size: ImageSize): Promise<Buffer> {
  const picture = sharp(bytes, {
    autoOrient: true,
    // Some phones write headers that only earn a warning.
    failOn: 'error',
    limitInputPixels: IMAGE_MEGAPIXELS_MAX * 1e6,
  });
  const length = storedLength(await picture.metadata(), size);
  return (
    picture
      .resize(length, length, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      // A second pass saves a tenth of the bytes, but nearly doubles the wait.
      .jpeg({optimiseCoding: size === 'thumbnail'})
      .toBuffer()
  );
}

// sharp's errors differ only in their words.
function refuseUndecodable(cause: Error): never {
  if (cause.message.includes('pixel limit')) {
    throw new Refusal('image-too-many-pixels', {
      words: {limit: IMAGE_MEGAPIXELS_MAX},
    });
  }
  throw new Refusal(
    cause.message.includes('unsupported image format')
      ? 'image-unsupported'
      : 'image-damaged',
  );
}

/** An upright JPEG on white, with no metadata. */
export const encodeFull = (original: Buffer): Promise<Buffer> =>
  twoAtATime(() => toJpeg(original, 'full').catch(refuseUndecodable));

/** From the copy that is scanned, so that it can show nothing else. */
export const encodeThumbnail = (full: Buffer): Promise<Buffer> =>
  toJpeg(full, 'thumbnail');
