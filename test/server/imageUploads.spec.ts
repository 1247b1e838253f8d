import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {crc32} from 'node:zlib';
import sharp from 'sharp';
import {uploadImage} from '../../dev/uploadImage';
import {drawPicture, expectStatus, storedFiles} from '../harness/images';
import {expect, refusalOf, test} from '../harness/serverTest';

/** Uploads, and gives what the scanner was shown and what is then served. */
async function uploader(world) {
  const actor = await world.signUp();
  return async (bytes, name?) => {
    let scanned;
    world.context.scanner = {
      async scan(image) {
        scanned = image;
        return {verdict: 'approve'};
      },
    };
    const image = await uploadImage(world.url, actor, await bytes, name);
    expect(image.status).toBe('pending');
    await expectStatus(actor, image, 'approved');
    const [full, thumbnail] = await Promise.all(
      [image.url, image.thumbnailUrl].map(async url =>
        Buffer.from(await (await fetch(url)).arrayBuffer()),
      ),
    );
    expect(scanned.bytes.equals(full)).toBe(true);
    return {full, thumbnail, fileName: scanned.fileName};
  };
}

const coarse = bytes =>
  sharp(bytes).resize(8, 6, {fit: 'fill'}).removeAlpha().raw().toBuffer();

/** The mean gap between two pictures' colours, out of 255. */
async function difference(one, other) {
  const [a, b] = await Promise.all([coarse(one), coarse(other)]);
  return (
    a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length
  );
}

test('all 8 orientations come out upright, with no metadata', async ({
  world,
}) => {
  const upload = await uploader(world);
  const upright = await drawPicture().toBuffer();
  // How a camera stores the upright picture: mirrored or not, then turned.
  const stored = [
    [false, 0],
    [true, 0],
    [false, 180],
    [true, 180],
    [true, 270],
    [false, 270],
    [true, 90],
    [false, 90],
  ];

  for (const [index, [mirrored, angle]] of stored.entries()) {
    const original = await sharp(await sharp(upright).flop(mirrored).toBuffer())
      .rotate(angle)
      .withExif({IFD3: {GPSMapDatum: 'TOKYO', GPSLatitude: '35/1 37/1 0/1'}})
      .withMetadata({orientation: index + 1})
      .toBuffer();
    expect(original.includes('TOKYO')).toBe(true);

    const {full, thumbnail} = await upload(original);

    const {width, height, exif, icc, xmp} = await sharp(full).metadata();
    expect({width, height, exif, icc, xmp}).toEqual({width: 640, height: 480});
    expect(await difference(full, upright)).toBeLessThan(3);
    expect(Buffer.concat([full, thumbnail]).includes('TOKYO')).toBe(false);
  }
});

test('every kind of JPEG, PNG and WebP becomes the same JPEG', async ({
  world,
}) => {
  const upload = await uploader(world);
  const draw = () => drawPicture('court');
  const kinds = {
    'cmyk.jpg': draw().toColourspace('cmyk'),
    'grey.jpg': draw().toColourspace('b-w'),
    'progressive.jpg': draw().jpeg({progressive: true}),
    '16-bit.png': draw().toColourspace('rgb16').png(),
    'really-a-png.jpg': draw().png(),
    'no extension': draw().webp(),
    '写真.JPG': draw(),
  };

  for (const [name, picture] of Object.entries(kinds)) {
    const original = await picture.toBuffer();
    const {full, fileName} = await upload(original, name);

    expect(fileName).toBe(name);
    expect(await sharp(full).metadata()).toMatchObject({
      format: 'jpeg',
      space: 'srgb',
      width: 640,
    });
    expect(await difference(full, original), name).toBeLessThan(12);
  }
});

test('a picture drawn only in alpha is scanned as it is shown', async ({
  world,
}) => {
  const upload = await uploader(world);
  const ink = await drawPicture().toColourspace('b-w').toBuffer();
  const black = {width: 640, height: 480, channels: 3, background: 'black'};

  const {full} = await upload(
    sharp({create: black}).joinChannel(ink).png().toBuffer(),
  );

  const onWhite = await sharp(ink).negate().toBuffer();
  expect(await difference(full, onWhite)).toBeLessThan(3);
});

test('a long picture stays readable', async ({world}) => {
  const upload = await uploader(world);

  for (const [sent, stored] of [
    [
      [1170, 2532],
      [739, 1600],
    ],
    [
      [1170, 8000],
      [720, 4923],
    ],
    [
      [6000, 1000],
      [4320, 720],
    ],
    [
      [600, 24_000],
      [300, 12_000],
    ],
  ]) {
    const {full} = await upload(
      drawPicture()
        .resize(...sent, {fit: 'fill'})
        .toBuffer(),
    );
    const {width, height} = await sharp(full).metadata();
    expect([width, height]).toEqual(stored);
  }
});

test('only two encrypted copies reach the disk', async ({world}) => {
  const upload = await uploader(world);

  const copies = await upload(drawPicture().resize(3000, 4000).toBuffer());

  expect(await sharp(copies.full).metadata()).toMatchObject({height: 1600});
  expect(await sharp(copies.thumbnail).metadata()).toMatchObject({height: 480});
  const files = await storedFiles(world);
  expect(files.map(path.extname).sort()).toEqual(['.full', '.thumbnail']);
  for (const file of files) {
    const stored = await readFile(file);
    const served = copies[path.extname(file).slice(1)];
    expect(stored.includes(served.subarray(0, 16))).toBe(false);
  }
});

test('anything else is refused with its cause, and leaves nothing', async ({
  world,
}) => {
  const actor = await world.signUp();
  const jpeg = await drawPicture().toBuffer();
  const png = await drawPicture().png().toBuffer();
  // Only the header says 108 megapixels, so decoding would find another fault.
  const huge = Buffer.from(png);
  huge.writeUInt32BE(12_000, 16);
  huge.writeUInt32BE(9000, 20);
  huge.writeUInt32BE(crc32(huge.subarray(12, 29)), 29);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const cases = [
    [Buffer.from(svg), 415, 'JPEG, PNG or WebP'],
    [await drawPicture().resize(8).gif().toBuffer(), 415, 'JPEG, PNG or WebP'],
    [jpeg.subarray(0, jpeg.length / 2), 400, 'damaged or incomplete'],
    [png.subarray(0, png.length / 2), 400, 'damaged or incomplete'],
    [huge, 413, '50 megapixels'],
    [Buffer.concat([jpeg], 15 * 2 ** 20 + 1), 413, '15 MB'],
    [Buffer.alloc(0), 400, 'No photo arrived'],
  ];

  for (const [bytes, status, cause] of cases) {
    expect(await refusalOf(uploadImage(world.url, actor, bytes))).toMatchObject(
      {status, message: expect.stringContaining(cause)},
    );
  }
  const signedOut = uploadImage(world.url, {tokens: {}}, jpeg);
  expect((await refusalOf(signedOut)).status).toBe(401);
  expect((await world.pool.query('select from images')).rowCount).toBe(0);
});
