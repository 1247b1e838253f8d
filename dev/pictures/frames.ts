// Puts a photo into what people send around one. Each index gives another look.
import sharp from 'sharp';
import {blank, flatten, layer, nth, writing} from './canvas';

const screens = [
  {page: '#ffffff', bar: '#f4f4f6', ink: '#111111'},
  {page: '#000000', bar: '#16181c', ink: '#e7e9ea'},
  {page: '#8cabd9', bar: '#263147', ink: '#ffffff'},
];

/** A phone's screen with a post across it, or with a photo sent in a chat. */
export async function inScreenshot(
  photo: Buffer,
  index: number,
  screenHeight = 2532,
): Promise<Buffer> {
  const {page, bar, ink} = nth(screens, index);
  const [left, room] = nth(
    [
      [0, 1170],
      [150, 780],
      [48, 1074],
      [400, 720],
    ] as const,
    index,
  );
  const shape = await sharp(photo).metadata();
  const scale = Math.min(room / shape.width, 1460 / shape.height);
  const width = Math.round(shape.width * scale);
  const height = Math.round(shape.height * scale);
  const top = screenHeight - 2050 + ((index * 37) % 200);
  const pen = {size: 46, ink};
  return flatten(blank(1170, screenHeight, page), [
    layer(blank(1170, 280, bar), 0, 0),
    layer(blank(1170, 220, bar), 0, screenHeight - 220),
    layer(blank(96, 96, '#e58f3c'), 32, top - 128),
    layer(writing('9:41', pen), 90, 60),
    layer(writing('日曜サークル', pen), 420, 190),
    layer(writing('さくら', pen), 150, top - 100),
    layer(sharp(photo).resize(width, height), left, top),
    layer(
      writing('きのうの写真です。おつかれさまでした！', pen),
      48,
      top + height + 30,
    ),
  ]);
}

export async function letterboxed(
  photo: Buffer,
  index: number,
): Promise<Buffer> {
  const shape = await sharp(photo).metadata();
  const [width, height] =
    shape.width > shape.height ? [1080, 1920] : [1920, 1080];
  const background = nth(['black', 'white', '#1f6f8b', '#f2c9d4'], index);
  return sharp(photo)
    .resize({width, height, fit: 'contain', background})
    .jpeg({quality: 85})
    .toBuffer();
}

/** An even grid with or without gutters, whose cells have the photo's shape. */
export async function inCollage(
  photo: Buffer,
  others: Buffer[],
  index: number,
): Promise<Buffer> {
  const [columns, rows] = nth(
    [
      [2, 2],
      [2, 1],
      [2, 2],
      [1, 3],
      [3, 3],
    ] as const,
    index,
  );
  const gutter = nth([0, 12, 0, 4], index);
  const shape = await sharp(photo).metadata();
  const width = 800;
  const height = Math.round((width * shape.height) / shape.width);
  const cells = Array.from({length: columns * rows}, (_, cell) =>
    layer(
      sharp(
        cell === index % (columns * rows)
          ? photo
          : nth(others, index * 9 + cell),
      ).resize(width, height),
      gutter + (cell % columns) * (width + gutter),
      gutter + Math.floor(cell / columns) * (height + gutter),
    ),
  );
  return flatten(
    blank(
      gutter + columns * (width + gutter),
      gutter + rows * (height + gutter),
      nth(['white', 'white', 'black'], index),
    ),
    cells,
  );
}
