import {pino} from 'pino';
import {clubPapers} from '../../dev/pictures/clubPapers';
import {drawCode} from '../../dev/pictures/drawCode';
import {inCollage, inScreenshot, letterboxed} from '../../dev/pictures/frames';
import {
  drawCaption,
  drawChat,
  drawSheet,
  drawVertical,
} from '../../dev/pictures/lettering';
import {drawCourt} from '../../dev/seed/drawCourt';
import {uploadImage} from '../../dev/uploadImage';
import {createWordCheck} from '../../server/src/platform/words/wordCheck';
import {
  drawPicture,
  expectFlag,
  expectStatus,
  scanJobs,
} from '../harness/images';
import {expect, test} from '../harness/serverTest';

test.use({
  serverParts: {
    log: pino({level: 'silent'}),
    wordCheck: createWordCheck('scam.example'),
  },
});
// The models are loaded once.
test.describe.configure({mode: 'default'});

let workers, scanWith, court;
test.beforeAll(async () => {
  const scanner = await import('@hitoase/scanner');
  scanWith = scanner.scanWith;
  workers = await scanner.startWorkers(1);
  court = await drawCourt('futsal').toBuffer();
});
test.afterAll(() =>
  Promise.all([workers.look.destroy(), workers.read.destroy()]),
);

test('it approves what clubs send, and outlives its worker', async ({
  world,
}) => {
  const aki = await world.signUp();
  world.context.scanner = scanWith({
    ...workers,
    read: {
      run: (...task) =>
        Promise.all([
          workers.read.run(...task),
          workers.read.threads[0].terminate(),
        ]),
    },
  });
  const interrupted = await uploadImage(world.url, aki, court);
  await expect
    .poll(() => scanJobs(world), {intervals: [25]})
    .toMatchObject([{last_error: expect.stringContaining('worker exited')}]);
  await expectStatus(aki, interrupted, 'pending');

  world.context.scanner = scanWith(workers);
  await expectStatus(aki, interrupted, 'approved');
  const shaped = (width, height) => () =>
    drawCourt('tennis').resize(width, height).toBuffer();
  for (const draw of [
    ...Object.values(clubPapers),
    shaped(1200, 200),
    shaped(1, 1),
    shaped(2, 900),
  ]) {
    await expectStatus(
      aki,
      await uploadImage(world.url, aki, await draw()),
      'approved',
    );
  }
});

test('a listed word or host flags a picture, and only the match is stored', async ({
  world,
}) => {
  const aki = await world.signUp();
  world.context.scanner = scanWith(workers);
  const longPage = [...Array(80).fill([]), ['高収入 即日払い']];

  for (const [picture, cause, match, top] of [
    [drawChat('お前なんか死ね', 1), 'word', '死ね', 0.36],
    [drawChat('just kill yourself', 0), 'word', 'kill yourself', 0.36],
    [drawCaption('援助交際しよう', court, 0), 'word', '援助交際', 0.8],
    [drawVertical('裏バイトあります', 0), 'word', '裏バイト', 0.08],
    [drawSheet(longPage, 48), 'word', '高収入 即日払い', 0.97],
    [
      drawCode('https://scam.example/a', 80, court, 3),
      'host',
      'scam.example',
      0.29,
    ],
  ]) {
    const image = await uploadImage(world.url, aki, await picture);
    await expectFlag(world, image, 'unsure');
    const {rows} = await world.pool.query(
      'select scan from images where id = $1',
      [image.id],
    );
    expect(rows[0].scan).toEqual({
      verdict: 'unsure',
      model: 'nsfwjs MobileNetV2Mid',
      scores: expect.objectContaining({Porn: expect.closeTo(0, 0)}),
      findings: [
        {
          cause,
          match,
          area: expect.objectContaining({top: expect.closeTo(top, 1)}),
        },
      ],
    });
  }
});

test('it looks at the photo inside a frame, and at each part of a collage or a panorama', async () => {
  const [photo, ...others] = await Promise.all(
    [...'abcd'].map(seed => drawPicture(seed).toBuffer()),
  );
  const partsOf = async picture =>
    (await workers.look.run(await picture)).parts.map(({box}) => [
      box.left,
      box.top,
      box.width,
      box.height,
    ]);
  const near = (...boxes) =>
    boxes.map(box => box.map(pixels => expect.closeTo(pixels, -1)));

  expect(await partsOf(inScreenshot(photo, 0))).toEqual(
    near([0, 482, 1170, 878]),
  );
  expect(await partsOf(inScreenshot(photo, 1))).toEqual(
    near([150, 519, 780, 585]),
  );
  expect(await partsOf(letterboxed(photo, 2))).toEqual(
    near([0, 555, 1080, 810]),
  );
  expect(await partsOf(inCollage(photo, others, 0))).toEqual(
    expect.arrayContaining(
      near(
        [0, 0, 800, 600],
        [0, 600, 800, 600],
        [800, 0, 800, 600],
        [800, 600, 800, 600],
      ),
    ),
  );
  expect(await partsOf(drawPicture('a').resize(1000, 300).toBuffer())).toEqual(
    near([0, 0, 400, 300], [300, 0, 400, 300], [600, 0, 400, 300]),
  );
  expect(await partsOf(photo)).toEqual([]);
});
