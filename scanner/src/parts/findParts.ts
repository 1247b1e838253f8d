import {sizeOf, wholeOf, type Box, type Picture} from '../picture';
import {tilesOf} from '../tiles';
import {findInsets} from './insets';
import {splitAtSeams} from './seams';

/** The smallest part to check, as a share of the picture's shorter side. */
const SMALLEST_SHARE = 1 / 6;
const SMALLEST_SIDE = 120;
const PHOTO_SHAPE = 4 / 3;
const NEARLY_ALL = 0.85;
// Both are values of `plainShare`.
const PLAINEST_PHOTO = 0.8;
const BUSIEST_PAGE = 0.5;

function sharedSize(a: Box, b: Box): number {
  const width =
    Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);
  const height =
    Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top);
  return Math.max(0, width) * Math.max(0, height);
}

const isNearly = (a: Box, b: Box): boolean =>
  sharedSize(a, b) > NEARLY_ALL * Math.max(sizeOf(a), sizeOf(b));

/** A bar, a margin or a paragraph is mostly one shade, and a photo is not. */
function plainShare({data, width, channels}: Picture, box: Box): number {
  const shades: number[] = [];
  for (let y = box.top; y < box.top + box.height; y += 8) {
    for (let x = box.left; x < box.left + box.width; x += 8) {
      shades.push(data[(y * width + x) * channels + 1]!);
    }
  }
  const median = Uint8Array.from(shades).sort()[Math.floor(shades.length / 2)]!;
  const alike = shades.filter(shade => Math.abs(shade - median) <= 4);
  return alike.length / shades.length;
}

/** The pictures inside a screenshot, a letterbox or a collage, and the stretches of a long one. */
export async function findParts(picture: Picture): Promise<Box[]> {
  const whole = wholeOf(picture);
  const smallest = Math.max(
    SMALLEST_SIDE,
    SMALLEST_SHARE * Math.min(whole.width, whole.height),
  );
  const isPictorial = (box: Box): boolean =>
    plainShare(picture, box) < PLAINEST_PHOTO;
  const isOnPage = plainShare(picture, whole) > BUSIEST_PAGE;

  const insets = (await findInsets(picture))
    .filter(
      inset =>
        Math.min(inset.width, inset.height) >= smallest &&
        sizeOf(inset) < sizeOf(whole) / 2,
    )
    .flatMap(inset =>
      splitAtSeams(picture, inset, smallest)
        // Detail with no straight edge or page around it is just part of the
        // photo, such as a player against the sky.
        .filter(part => part !== inset || isOnPage),
    );
  const cells = [...splitAtSeams(picture, whole, smallest), ...insets].filter(
    isPictorial,
  );
  return [whole, ...cells]
    .filter(
      (box, index, all) =>
        !all.slice(0, index).some(earlier => isNearly(earlier, box)),
    )
    .flatMap(box => [...new Set([box, ...tilesOf(box, PHOTO_SHAPE)])])
    .filter(box => box !== whole && isPictorial(box));
}
