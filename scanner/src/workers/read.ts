import type {Passage, Transcript} from '../examination';
import {decode, wholeOf} from '../picture';
import {tilesOf} from '../tiles';
import {findLines} from '../text/findLines';
import {boxOf, isColumn, type Line} from '../text/line';
import {readLine} from '../text/readLine';

/** A long picture is read one phone screen at a time. */
const SCREEN_SHAPE = 2;
/** Reading stops before the scan's deadline, since a retry would be no faster. */
const READING_MS = 40_000;

/** Downwards, then from the left. Columns go from the right. */
function readingOrder(a: Line, b: Line): number {
  const [across, down] = [a.centre.x - b.centre.x, a.centre.y - b.centre.y];
  if (isColumn(a) && isColumn(b)) {
    return -across;
  }
  return Math.abs(down) < Math.min(a.thickness, b.thickness) / 2
    ? across
    : down;
}

export default async function read(jpeg: Uint8Array): Promise<Transcript> {
  const deadline = performance.now() + READING_MS;
  const picture = await decode(jpeg);
  const lines: Passage[] = [];
  for (const tile of tilesOf(wholeOf(picture), SCREEN_SHAPE)) {
    for (const line of (await findLines(picture, tile)).sort(readingOrder)) {
      if (performance.now() > deadline) {
        return {lines, fullyRead: false};
      }
      lines.push({
        box: boxOf(line, picture),
        readings: await readLine(picture, line),
      });
    }
  }
  return {lines, fullyRead: true};
}
