// The steps run in threads of their own: each one blocks, and TensorFlow's wasm
// backend installs handlers for the uncaught errors of whatever thread loads it.
import {availableParallelism} from 'node:os';
import {Piscina} from 'piscina';
import sharp from 'sharp';
import type {ImageScanner} from '../../server/src/platform/imageScanner';
import type {VisualScan, Transcript} from './examination';
import {judge} from './verdict';

interface Workers {
  look: Piscina<Uint8Array, VisualScan>;
  read: Piscina<Uint8Array, Transcript>;
}

/** Each holds its own models, and one more would take the server past 1.5 GB. */
const READERS_MAX = 2;
const DEADLINE_MS = 50_000;

/** A thread is replaced if it crashes or overruns. Resolves once they are ready. */
async function startPool<Result>(
  name: keyof Workers,
  threads: number,
): Promise<Piscina<Uint8Array, Result>> {
  const pool = new Piscina<Uint8Array, Result>({
    filename: new URL(`workers/${name}.js`, import.meta.url).href,
    minThreads: threads,
    maxThreads: threads,
    execArgv: [],
    // A small heap is collected sooner.
    resourceLimits: {maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 16},
  });
  // Without a listener, a crash between two scans would end the server.
  pool.on('error', (error: Error) => process.emitWarning(error));
  const blank = await sharp({
    create: {width: 32, height: 32, channels: 3, background: 'white'},
  })
    .jpeg()
    .toBuffer();
  await Promise.all(pool.threads.map(() => pool.run(blank)));
  return pool;
}

/** Reading text is the slow step, so it gets every core but the classifier's. */
export const startWorkers = async (
  cores = availableParallelism(),
): Promise<Workers> => ({
  look: await startPool('look', 1),
  read: await startPool('read', Math.max(1, Math.min(cores - 1, READERS_MAX))),
});

export const scanWith = ({look, read}: Workers): ImageScanner => ({
  concurrency: read.maxThreads,
  deadlineMs: DEADLINE_MS,
  async scan({bytes, wordCheck, signal}) {
    const [sight, transcript] = await Promise.all([
      look.run(bytes, {signal}),
      read.run(bytes, {signal}),
    ]);
    return judge({...sight, ...transcript}, wordCheck);
  },
});

export default async function createScanner(): Promise<ImageScanner> {
  return scanWith(await startWorkers());
}
