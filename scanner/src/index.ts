import {Piscina} from 'piscina';
import sharp from 'sharp';
import type {ImageScanner} from '../../server/src/platform/imageScanner';
import {judge, type Scores} from './bands';
import {MODEL, SIDE} from './model';

type Classifier = Piscina<Uint8Array, Scores>;

/** One thread, replaced if it crashes or overruns. Resolves once it is ready. */
export async function startClassifier(): Promise<Classifier> {
  const classifier: Classifier = new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
    execArgv: [],
  });
  // Unheard, a crash between two scans would end the server.
  classifier.on('error', (error: Error) => process.emitWarning(error));
  await classifier.run(new Uint8Array(SIDE * SIDE * 3));
  return classifier;
}

export const scanWith = (classifier: Classifier): ImageScanner => ({
  async scan({bytes, signal}) {
    const [shape, pixels] = await Promise.all([
      sharp(bytes).metadata(),
      // Squeezed, since a crop would leave the edges unseen.
      sharp(bytes).resize(SIDE, SIDE, {fit: 'fill'}).raw().toBuffer(),
    ]);
    const scores = await classifier.run(pixels, {signal});
    return {verdict: judge(scores, shape), model: `nsfwjs ${MODEL}`, scores};
  },
});

export default async function createScanner(): Promise<ImageScanner> {
  return scanWith(await startClassifier());
}
