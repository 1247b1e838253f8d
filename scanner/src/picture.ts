import sharp, {type Region, type Sharp} from 'sharp';

/** A rectangle in whole pixels. */
export type Box = Region;

export interface Picture {
  data: Uint8Array;
  width: number;
  height: number;
  channels: 1 | 2 | 3 | 4;
}

export async function toPicture(image: Sharp): Promise<Picture> {
  const {data, info} = await image.raw().toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;
  return {data, width, height, channels};
}

export const decode = (jpeg: Uint8Array): Promise<Picture> =>
  toPicture(sharp(jpeg).toColourspace('srgb'));

export const edit = ({data, ...raw}: Picture): Sharp => sharp(data, {raw});

/** RGBA, as a canvas holds it. */
export interface ImageData {
  data: Uint8ClampedArray<ArrayBuffer>;
  width: number;
  height: number;
  colorSpace: 'srgb';
}

export async function toImageData(image: Sharp): Promise<ImageData> {
  const {data, width, height} = await toPicture(
    image.toColourspace('srgb').ensureAlpha(),
  );
  return {data: new Uint8ClampedArray(data), width, height, colorSpace: 'srgb'};
}

export const wholeOf = ({width, height}: Picture): Box => ({
  left: 0,
  top: 0,
  width,
  height,
});

export const sizeOf = ({width, height}: Box | Picture): number =>
  width * height;

export interface Point {
  x: number;
  y: number;
}

/** The smallest box inside the picture that holds all these points. */
export function boxAround(points: Point[], {width, height}: Picture): Box {
  let [left, top, right, bottom] = [width - 1, height - 1, 0, 0];
  for (const {x, y} of points) {
    left = Math.max(0, Math.min(left, Math.floor(x)));
    top = Math.max(0, Math.min(top, Math.floor(y)));
    right = Math.min(width - 1, Math.max(right, Math.floor(x)));
    bottom = Math.min(height - 1, Math.max(bottom, Math.floor(y)));
  }
  return {left, top, width: right - left + 1, height: bottom - top + 1};
}
