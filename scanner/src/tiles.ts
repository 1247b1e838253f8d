import type {Box} from './picture';

/** A phone's screen is shorter than this. Anything longer is judged in parts. */
const LONGEST_SHAPE = 2.5;
/** A thinner strip is cut as if it were this broad, or it would make thousands of parts. */
const NARROWEST = 224;
const OVERLAP = 0.15;

/** Cuts a long box into overlapping parts, each `shape` times as long as it is broad. */
export function tilesOf(box: Box, shape: number): Box[] {
  const [start, length, breadth] =
    box.width > box.height
      ? (['left', 'width', 'height'] as const)
      : (['top', 'height', 'width'] as const);
  const unit = Math.max(box[breadth], NARROWEST);
  if (box[length] <= unit * LONGEST_SHAPE) {
    return [box];
  }
  const tileLength = Math.round(unit * shape);
  const travel = box[length] - tileLength;
  const steps = Math.ceil(travel / (tileLength * (1 - OVERLAP)));
  return Array.from({length: steps + 1}, (_, step) => ({
    ...box,
    [start]: box[start] + Math.round((travel * step) / steps),
    [length]: tileLength,
  }));
}
