import {classify} from '../classifier';
import type {VisualScan, View} from '../examination';
import {findParts} from '../parts/findParts';
import {decode, wholeOf} from '../picture';
import {readCodes} from '../readCodes';

export default async function look(jpeg: Uint8Array): Promise<VisualScan> {
  const picture = await decode(jpeg);
  const whole = await classify(picture, wholeOf(picture));
  const parts: View[] = [];
  for (const part of await findParts(picture)) {
    parts.push(await classify(picture, part));
  }
  return {whole, parts, codes: await readCodes(picture)};
}
