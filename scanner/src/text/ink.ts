// The reader wants dark letters on white, whatever their colours were.
import {findBlobs} from '../blobs';
import {edit, toPicture, type Picture} from '../picture';

const WHITE = 255;

export const inkIn = ({data}: Picture): number =>
  data.reduce((sum, value) => sum + WHITE - value, 0);

const contrastOf = ({data}: Picture): number =>
  data.reduce(
    (sum, value, index) => sum + (value - (data[index - 1] ?? value)) ** 2,
    0,
  );

/** The line in its clearest colour alone, and the negative of that: the lighter first. */
export async function toGreys(line: Picture): Promise<Picture[]> {
  const colours = await Promise.all(
    ([0, 1, 2] as const).map(channel =>
      toPicture(edit(line).extractChannel(channel)),
    ),
  );
  const clearest = colours.reduce((a, b) =>
    contrastOf(a) > contrastOf(b) ? a : b,
  );
  const grey = await toPicture(edit(clearest).normalise().greyscale());
  const negative = {...grey, data: grey.data.map(value => WHITE - value)};
  return [grey, negative].sort((a, b) => inkIn(a) - inkIn(b));
}

/**
 * Keeps only the dark shapes that don't reach the edge. That drops the photo
 * behind a caption, since the outline parts it from the letters.
 */
export function isolateInk(grey: Picture, darkerThan: number): Picture {
  const {data, width, height} = grey;
  const ink = new Uint8Array(data.length).fill(WHITE);
  for (const blob of findBlobs(grey, index => data[index]! < darkerThan)) {
    if (
      blob.every(({x, y}) => x > 0 && y > 0 && x < width - 1 && y < height - 1)
    ) {
      blob.forEach(({x, y}) => (ink[y * width + x] = data[y * width + x]!));
    }
  }
  return {...grey, data: ink};
}
