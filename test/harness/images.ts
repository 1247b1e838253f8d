import {createHash} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {imageRoutes} from '@hitoase/contract/images';
import {expect} from '@playwright/test';
import sharp from 'sharp';
import {localScanner} from '../../dev/server/localScanner';
import {uploadImage} from '../../dev/uploadImage';
import {decideAsModerator} from '../../server/src/features/images/verdicts';

let drawn = 0;

/** Soft blots of colour, as a sharp pipeline. Each seed draws another picture. */
export function drawPicture(seed = `picture ${drawn++}`) {
  const blots = createHash('shake256', {outputLength: 8 * 6 * 3});
  return sharp(blots.update(seed).digest(), {
    raw: {width: 8, height: 6, channels: 3},
  })
    .resize(640, 480)
    .jpeg();
}

/** Gives the upload's answer at once. The name "reject.jpg" gets it rejected. */
export const uploadPicture = async (world, actor, fileName?) =>
  uploadImage(world.url, actor, await drawPicture().toBuffer(), fileName);

export const expectStatus = (actor, {id}, status) =>
  expect
    .poll(() => actor.call(imageRoutes.read, {id}), {intervals: [25]})
    .toMatchObject({status});

export async function approvedPicture(world, actor) {
  const image = await uploadPicture(world, actor);
  await expectStatus(actor, image, 'approved');
  return {...image, status: 'approved'};
}

/** From now on, the scanner leaves files named "unsure.jpg" to a moderator. */
export function scanWithDoubts(world) {
  world.context.scanner = {
    scan: async image =>
      image.fileName === 'unsure.jpg'
        ? {verdict: 'unsure', model: 'doubter', scores: {Sexy: 0.62}}
        : localScanner.scan(image),
  };
}

/** A picture that stays pending until `decide` is called. */
export function pendingPicture(world, actor) {
  scanWithDoubts(world);
  return uploadPicture(world, actor, 'unsure.jpg');
}

/** A moderator's 'approve', 'reject' or 'take-down'. */
export const decide = ({context}, {id}, decision) =>
  context.db.transaction(tx => decideAsModerator(context, tx, id, decision));

/** Answers the photo picker that tapping `opener` opens, in Chromium. */
export async function pickPictures(opener, ...names) {
  const chooser = opener.page().waitForEvent('filechooser');
  await opener.click();
  const files = names.map(async name => ({
    name,
    mimeType: 'image/jpeg',
    buffer: await drawPicture().toBuffer(),
  }));
  await (await chooser).setFiles(await Promise.all(files));
}

export const expectFlag = ({pool}, {id}, flag) =>
  expect
    .poll(
      async () => {
        // Brings the queue's retries forward.
        await pool.query(`select graphile_worker.reschedule_jobs(
          array(select id from graphile_worker.jobs), run_at => now())`);
        await pool.query(`notify "jobs:insert", '{"count": 1}'`);
        const sql = 'select status, flag from images where id = $1';
        return (await pool.query(sql, [id])).rows[0];
      },
      {intervals: [50]},
    )
    .toEqual({status: 'pending', flag});

/** The path of each file in MEDIA_DIR. */
export async function storedFiles({context: {site}}) {
  const names = await readdir(site.mediaDir, {recursive: true});
  return names.filter(path.extname).map(name => path.join(site.mediaDir, name));
}

/** Each scan waits until the test calls its entry in the list with a verdict. */
export function holdScans(world) {
  const held = [];
  world.context.scanner = {
    // Longer than any test, so that a slow one doesn't see its scans time out.
    deadlineMs: 600_000,
    scan: () =>
      new Promise(resolve => held.push(verdict => resolve({verdict}))),
  };
  return held;
}

export const scanJobs = async ({pool}) =>
  (
    await pool.query(
      `select attempts, last_error from graphile_worker.jobs where task_identifier = 'scan-image'`,
    )
  ).rows;
