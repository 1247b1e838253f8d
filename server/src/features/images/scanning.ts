import {once} from 'node:events';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {
  causes,
  verdicts,
  type ImageScanner,
  type ImageToScan,
  type Scan,
} from '../../platform/imageScanner';
import {defineJob, type Lane} from '../../platform/jobs';
import {sealedColumn} from '../../platform/vault';
import {readCopy} from './files';
import {imageFlagged} from './live';
import {resemblesRejected, wasApproved} from './nearCopies';
import {findUnscanned, updateScan, type Flag} from './queries';
import {recordVerdict} from './verdicts';

type Outcome =
  {scan?: Scan; decision: 'approve' | 'reject'} | {scan?: Scan; flag: Flag};

const DEADLINE_MS = 20_000;
const TRIES = 3;

export const scanLane = ({scanner}: Context): Lane => ({
  concurrency: scanner?.concurrency ?? 2,
});
export const scanJob = defineJob<{id: string}>('scan-image');

export const fileNameColumn = sealedColumn('images.file_name');

const fraction = z.number().min(0).max(1);
const finding = z.object({
  cause: z.enum(causes),
  match: z.string().optional(),
  area: z
    .object({left: fraction, top: fraction, width: fraction, height: fraction})
    .optional(),
});

// A scanner is someone else's module: any other answer is a failure.
const answer = z.object({
  verdict: z.enum(verdicts),
  model: z.string().optional(),
  scores: z.record(z.string(), z.number()).optional(),
  findings: z.array(finding).optional(),
});

async function scanInTime(
  scanner: ImageScanner,
  image: Omit<ImageToScan, 'signal'>,
): Promise<Scan> {
  const signal = AbortSignal.timeout(scanner.deadlineMs ?? DEADLINE_MS);
  const answered = await Promise.race([
    scanner.scan({...image, signal}),
    once(signal, 'abort'),
  ]);
  signal.throwIfAborted();
  return answer.parse(answered);
}

async function examine(
  context: Context,
  id: string,
  sealedFileName: Buffer,
): Promise<Outcome> {
  if (await wasApproved(context, id)) {
    return {decision: 'approve'};
  }
  const {scanner, vault, wordCheck} = context;
  const fileName = fileNameColumn.open(vault, id, sealedFileName);
  const [scan, isNearCopy] = await Promise.all([
    scanner &&
      scanInTime(scanner, {
        bytes: await readCopy(context, id, 'full'),
        fileName,
        wordCheck,
      }),
    resemblesRejected(context, id),
  ]);
  if (isNearCopy) {
    return {scan, flag: 'near-copy'};
  }
  if (!scan) {
    return {flag: 'no-scanner'};
  }
  return scan.verdict === 'unsure'
    ? {scan, flag: 'unsure'}
    : {scan, decision: scan.verdict};
}

export async function scanImage(
  context: Context,
  id: string,
  attempt: number,
): Promise<void> {
  const image = await findUnscanned(context.db, id);
  if (!image) {
    return;
  }
  function retryOrFlag(err: unknown): Outcome {
    if (attempt < TRIES) {
      throw err;
    }
    context.log.error({err}, 'scan failed for the last time');
    return {flag: 'scan-failed'};
  }
  // A try that crashed the process counts too, so that an image can't crash it for ever.
  const outcome =
    attempt > TRIES
      ? retryOrFlag(new Error('The last try was cut off.'))
      : await examine(context, id, image.sealedFileName).catch(retryOrFlag);

  await context.db.transaction(async tx => {
    if (await updateScan(tx, id, outcome)) {
      await ('decision' in outcome
        ? recordVerdict(tx, id, outcome.decision)
        : imageFlagged.publish(tx, {id, uploaderId: image.uploaderId}));
    }
  });
}
