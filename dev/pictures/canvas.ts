// No SVG here: a process that runs the server has that decoder blocked.
import sharp, {type OverlayOptions, type Sharp} from 'sharp';

export const nth = <Item>(items: readonly Item[], index: number): Item =>
  items[index % items.length]!;

export const blank = (
  width: number,
  height: number,
  background: string,
): Sharp => sharp({create: {width, height, background, channels: 3}});

export const layer = async (
  image: Sharp,
  left: number,
  top: number,
): Promise<OverlayOptions> => ({
  input: await image.png({compressionLevel: 0}).toBuffer(),
  left: Math.round(left),
  top: Math.round(top),
});

export interface Pen {
  /** In pixels. */
  size: number;
  ink: string;
  face?: string;
}

export const writing = (
  words: string,
  {size, ink, face = 'Noto Sans CJK JP'}: Pen,
): Sharp =>
  sharp({
    text: {
      text: `<span foreground="${ink}">${words}</span>`,
      font: `${face} ${size}`,
      rgba: true,
    },
  });

/** A JPEG, as a phone would send it. */
export const flatten = async (
  base: Sharp,
  layers: Array<Promise<OverlayOptions>>,
): Promise<Buffer> =>
  base
    .composite(await Promise.all(layers))
    .jpeg({quality: 85})
    .toBuffer();
