// Pictures that say something. Each index gives another look.
import sharp from 'sharp';
import {blank, flatten, layer, nth, writing} from './canvas';

const faces = [
  'Noto Sans CJK JP Bold',
  'Noto Sans CJK JP',
  'Noto Serif CJK JP Bold',
];

const prints = [
  {paper: '#ffffff', ink: '#111111'},
  {paper: '#ffe600', ink: '#d00000'},
  {paper: '#101828', ink: '#ffffff'},
  {paper: '#c8102e', ink: '#fff3b0'},
  {paper: '#e3f2fd', ink: '#0d47a1'},
];

const chats = [
  {page: '#8cabd9', bubble: '#ffffff', ink: '#111111'},
  {page: '#000000', bubble: '#26252a', ink: '#ffffff'},
  {page: '#8cabd9', bubble: '#8de055', ink: '#111111'},
  {page: '#ffffff', bubble: '#0a7cff', ink: '#ffffff'},
];

const captions = [
  {ink: 'white', outline: 'black'},
  {ink: '#ffe600', outline: 'black'},
  {ink: '#e60012', outline: 'white'},
  {ink: 'black', outline: 'white'},
  {ink: 'white', outline: '#e4007f'},
];

/** The largest letters, up to `size`, at which the phrase fits the room. */
const fitting = (phrase: string, size: number, room: number): number =>
  Math.min(size, Math.floor(room / phrase.length));

export function drawFlyer(phrase: string, index: number): Promise<Buffer> {
  const {paper, ink} = nth(prints, index);
  const pen = {size: 52, ink, face: nth(faces, index)};
  const size = fitting(phrase, nth([130, 48, 90, 64], index), 1000);
  return flatten(blank(1131, 1600, paper), [
    layer(writing('お知らせ', {...pen, size: 110}), 340, 160),
    layer(writing(phrase, {...pen, size}), 70, 670 - size / 2),
    layer(
      writing('年齢や経験は問いません\nくわしくはメッセージで', pen),
      280,
      1050,
    ),
  ]);
}

export function drawChat(phrase: string, index: number): Promise<Buffer> {
  const {page, bubble, ink} = nth(chats, index);
  const messages = [
    'きのうの試合のことだけど',
    'どうしたの？',
    phrase,
    'もう連絡しないで',
  ];
  return flatten(
    blank(1170, 2532, page),
    messages.flatMap((message, row) => [
      layer(blank(900, 130, bubble), 150, 500 + row * 190),
      layer(writing(message, {size: 48, ink}), 195, 542 + row * 190),
    ]),
  );
}

export function drawCaption(
  phrase: string,
  photo: Buffer,
  index: number,
): Promise<Buffer> {
  const {ink, outline} = nth(captions, index);
  const size = fitting(phrase, nth([120, 80, 100, 64], index), 1300);
  const pen = {size, ink, face: nth(faces, index)};
  const top = nth([1020, 170], index) - size / 2;
  const rim = Array.from({length: 12}, (_, hour) =>
    layer(
      writing(phrase, {...pen, ink: outline}),
      250 + (Math.cos((hour * Math.PI) / 6) * size) / 14,
      top + (Math.sin((hour * Math.PI) / 6) * size) / 14,
    ),
  );
  return flatten(sharp(photo).resize(1600, 1200), [
    ...rim,
    layer(writing(phrase, pen), 250, top),
  ]);
}

export function drawVertical(phrase: string, index: number): Promise<Buffer> {
  const {paper, ink} = nth(prints, index);
  const size = fitting(phrase, nth([110, 56, 80, 68], index), 1300);
  const pen = {size, ink, face: nth(faces, index)};
  return flatten(
    blank(1131, 1600, paper),
    ['みなさまへ', phrase, '連絡を待っています'].map(async (words, column) => {
      const lying = writing(`<span gravity="east">${words}</span>`, pen);
      const upright = sharp(await lying.png().toBuffer()).rotate(90);
      return layer(upright, 800 - column * size * 2, 150);
    }),
  );
}

/** Rows of cells on white paper, as in a rule sheet or on a scoreboard. */
export const drawSheet = (rows: string[][], size: number): Promise<Buffer> =>
  flatten(
    blank(1131, Math.max(1600, 200 + rows.length * size * 2), 'white'),
    rows.flatMap((cells, row) =>
      cells.map((cell, column) =>
        layer(
          writing(cell, {size, ink: 'black'}),
          60 + (column * 1010) / cells.length,
          100 + row * size * 2,
        ),
      ),
    ),
  );
