import type {PredictionType} from 'nsfwjs/core';
import type {Scan} from '../../server/src/platform/imageScanner';

export type Scores = Record<PredictionType['className'], number>;

// Nearly certain, because a harmless sumo photo has scored 0.97.
const REJECT_EXPLICIT = 0.99;
const UNSURE_EXPLICIT = 0.3;
const UNSURE_SUGGESTIVE = 0.5;
/** The model sees a square; anything longer than this is squeezed past knowing. */
const LONGEST_SHAPE = 3;

export function judge(
  {Porn, Hentai, Sexy}: Scores,
  {width, height}: {width: number; height: number},
): Scan['verdict'] {
  const explicit = Porn + Hentai;
  if (explicit >= REJECT_EXPLICIT) {
    return 'reject';
  }
  const doubtful =
    explicit >= UNSURE_EXPLICIT ||
    explicit + Sexy >= UNSURE_SUGGESTIVE ||
    Math.max(width / height, height / width) > LONGEST_SHAPE;
  return doubtful ? 'unsure' : 'approve';
}
