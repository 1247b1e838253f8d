// A seam is a straight line across a box, where one picture ends and another,
// or a border, begins.
import type {Box, Picture} from '../picture';

const SAMPLES = 150;
/** How far to each side of a line its pixels are compared. */
const REACH = 6;
/** A colour change up to this may be JPEG's noise. */
const NOISE = 20;
/** A jump is this many times the change right beside it. */
const SHARPNESS = 4;

// The share of a line that must change colour for it to be a seam. Nets and
// hoardings are straight too, so the lower share applies only where a seam is
// likely.
const LIKELY_SHARE = 0.5;
const UNLIKELY_SHARE = 0.85;

const ACROSS = {
  start: 'left',
  length: 'width',
  side: 'top',
  breadth: 'height',
} as const;
const DOWN = {
  start: 'top',
  length: 'height',
  side: 'left',
  breadth: 'width',
} as const;
type Axis = typeof ACROSS | typeof DOWN;

const dividesEvenly = (fraction: number): boolean =>
  [1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4].some(
    even => Math.abs(fraction - even) < 0.01,
  );

/** The share of a line where the colour jumps, and whether one side of it is a single colour. */
function measureLine(
  {data, width, channels}: Picture,
  box: Box,
  axis: Axis,
  offset: number,
): {share: number; isBorder: boolean} {
  const strides = {left: channels, top: width * channels};
  const step = strides[axis.start];
  const first =
    (box[axis.start] + offset) * step + box[axis.side] * strides[axis.side];
  const change = (from: number, to: number): number =>
    Math.abs(data[from]! - data[to]!) +
    Math.abs(data[from + 1]! - data[to + 1]!) +
    Math.abs(data[from + 2]! - data[to + 2]!);

  let jumps = 0;
  let [plainBefore, plainAfter] = [true, true];
  for (let sample = 0; sample < SAMPLES; sample++) {
    const at =
      first +
      Math.floor((box[axis.breadth] * sample) / SAMPLES) * strides[axis.side];
    const far = (REACH - 1) * step;
    // Resizing smears a seam over two pixels, and a thin gutter lies on one side.
    const beside = Math.min(
      change(at - step, at - 3 * step),
      change(at + step, at + 3 * step),
    );
    if (change(at - step, at + step) > SHARPNESS * beside + NOISE) {
      jumps++;
    }
    plainBefore &&= change(at - far, first - far) <= NOISE;
    plainAfter &&= change(at + far, first + far) <= NOISE;
  }
  return {share: jumps / SAMPLES, isBorder: plainBefore || plainAfter};
}

/** The stretches between the seams across one axis, as offsets and lengths. */
function stretches(
  picture: Picture,
  box: Box,
  axis: Axis,
  smallest: number,
): Array<[number, number]> {
  const length = box[axis.length];
  const candidates: Array<{offset: number; share: number}> = [];
  for (let offset = REACH; offset < length - REACH; offset++) {
    const {share, isBorder} = measureLine(picture, box, axis, offset);
    const isEven =
      dividesEvenly(offset / length) &&
      Math.min(offset, length - offset) >= smallest;
    if (share > (isBorder || isEven ? LIKELY_SHARE : UNLIKELY_SHARE)) {
      candidates.push({offset, share});
    }
  }
  // A seam shows on neighbouring lines too, so only the clearest line is kept.
  const cuts = [0, length];
  for (const {offset} of candidates.sort((a, b) => b.share - a.share)) {
    if (cuts.every(cut => Math.abs(cut - offset) > 3)) {
      cuts.push(offset);
    }
  }
  return cuts
    .sort((a, b) => a - b)
    .map((cut, index): [number, number] => [
      cut,
      (cuts[index + 1] ?? cut) - cut,
    ])
    .filter(([, span]) => span >= smallest);
}

/** Cuts a box at its seams, and each cell again, down to `smallest` pixels a side. */
export function splitAtSeams(
  picture: Picture,
  box: Box,
  smallest: number,
): Box[] {
  const rows = stretches(picture, box, DOWN, smallest);
  return stretches(picture, box, ACROSS, smallest).flatMap(([x, width]) =>
    rows.flatMap(([y, height]) =>
      width === box.width && height === box.height
        ? box
        : splitAtSeams(
            picture,
            {left: box.left + x, top: box.top + y, width, height},
            smallest,
          ),
    ),
  );
}
