import {readFileSync} from 'node:fs';
import sharp from 'sharp';
import {prepareZXingModule, writeBarcode} from 'zxing-wasm/writer';
import {flatten, layer, nth} from './canvas';

// zxing would fetch its wasm binary from a CDN unless it is given one.
const binary = readFileSync(
  require.resolve('zxing-wasm/writer/zxing_writer.wasm'),
);
prepareZXingModule({overrides: {wasmBinary: new Uint8Array(binary).buffer}});

/** A QR code with this side, on a white label on a photo of 1600 px. */
export async function drawCode(
  link: string,
  side: number,
  photo: Buffer,
  index: number,
): Promise<Buffer> {
  const {
    symbol: {data, width, height},
  } = await writeBarcode(link, {format: 'QRCode'});
  const large = sharp(data, {raw: {width, height, channels: 1}}).resize({
    width: width * 16,
    kernel: 'nearest',
  });
  const label = sharp(await large.png().toBuffer())
    .resize(side)
    .extend({top: 10, left: 10, bottom: 10, right: 10, background: 'white'});
  const turned = sharp(await label.png().toBuffer()).rotate(
    nth([0, 90, 0, 12, 180], index),
    {background: 'white'},
  );
  return flatten(sharp(photo).resize(1600, 1200), [
    layer(turned, 40 + ((index * 211) % 1100), 40 + ((index * 97) % 700)),
  ]);
}
