import {readFile} from 'node:fs/promises';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import {boxAround, edit, toImageData, type Picture} from './picture';
import type {Passage} from './examination';

// zxing would fetch its wasm binary from a CDN unless it is given one.
const binary = await readFile(
  new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')),
);
await prepareZXingModule({
  overrides: {wasmBinary: new Uint8Array(binary).buffer},
  fireImmediately: true,
});

export async function readCodes(picture: Picture): Promise<Passage[]> {
  const codes = await readBarcodes(await toImageData(edit(picture)), {
    formats: ['QRCode'],
  });
  return codes.map(({text, position}) => ({
    readings: [text],
    box: boxAround(Object.values({...position}), picture),
  }));
}
