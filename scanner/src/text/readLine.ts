import type {Picture} from '../picture';
import {inkIn, isolateInk, toGreys} from './ink';
import {cutOut, isColumn, type Line} from './line';
import {
  modes,
  readEnglish,
  readJapanese,
  readVertical,
  type Reading,
  type Rendering,
} from './readers';

const SURE_CONFIDENCE = 0.88;
const LATIN_WORD = /[a-z]{3}/i;

/** Ways to show a line to the reader, the likeliest first. */
function* renderingsOf(greys: Picture[]): Generator<Rendering> {
  for (const [darkerThan, mode] of [
    [160, modes.fitted],
    [80, modes.raw],
  ] as const) {
    const pictures = greys.map(grey => isolateInk(grey, darkerThan));
    const most = Math.max(...pictures.map(inkIn));
    yield* (
      pictures
        // A version with much less ink has only the holes in the letters, so it
        // is dropped.
        .filter(picture => inkIn(picture) > most / 4)
        .map(picture => ({picture, mode}))
    );
  }
  yield {picture: greys[0]!, mode: modes.raw};
}

/** A short reading of a long line has missed most of it. */
const isSure = ({text, confidence}: Reading, line: Line): boolean =>
  confidence >= SURE_CONFIDENCE &&
  text.replaceAll(' ', '').length >= Math.floor(line.length / line.thickness);

/** What a line may say: each reading up to the first sure one, the surest first. */
export async function readLine(
  picture: Picture,
  line: Line,
): Promise<string[]> {
  const read = isColumn(line) ? readVertical : readJapanese;
  const readings: Reading[] = [];
  for (const rendering of renderingsOf(
    await toGreys(await cutOut(picture, line)),
  )) {
    const reading = await read(rendering);
    readings.push(reading);
    if (LATIN_WORD.test(reading.text)) {
      readings.push(await readEnglish(rendering));
    }
    if (readings.some(each => isSure(each, line))) {
      break;
    }
  }
  return readings
    .sort((a, b) => b.confidence - a.confidence)
    .map(({text}) => text);
}
