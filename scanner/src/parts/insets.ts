import {findBlobs} from '../blobs';
import {
  boxAround,
  edit,
  sizeOf,
  toPicture,
  type Box,
  type Picture,
} from '../picture';

const PIXELS = 300_000;
/** The least change that counts as detail. JPEG noise and gradients stay below it. */
const DETAIL = 4;
/** This margin keeps a patch's edges inside its box, so that they are found as seams. */
const MARGIN = 10;

/** The patches of detail that a plain or blurred background surrounds. */
export async function findInsets(picture: Picture): Promise<Box[]> {
  const scale = Math.min(1, Math.sqrt(PIXELS / sizeOf(picture)));
  const grey = await toPicture(
    edit(picture)
      .resize(Math.ceil(picture.width * scale))
      .greyscale(),
  );
  const {data, width} = grey;
  const differs = (index: number, other: number): boolean =>
    other >= 0 && Math.abs(data[index]! - data[other]!) > DETAIL;

  return findBlobs(
    grey,
    index =>
      (index % width > 0 && differs(index, index - 1)) ||
      differs(index, index - width),
  ).map(blob => {
    const {left, top, ...size} = boxAround(blob, grey);
    return boxAround(
      [
        {x: left / scale - MARGIN, y: top / scale - MARGIN},
        {
          x: (left + size.width) / scale + MARGIN,
          y: (top + size.height) / scale + MARGIN,
        },
      ],
      picture,
    );
  });
}
