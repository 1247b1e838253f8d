import {createHmac} from 'node:crypto';
import {indexEmail} from '../features/accounts/sealedFields';
import type {Context} from '../platform/context';
import type {Keys, Vault} from '../platform/vault';
import * as queries from './keyCheck.queries';

const INDEX_KEY_ID = 0;

const nameOf = (id: number): string =>
  id === INDEX_KEY_ID ? 'INDEX_KEY' : `Key ${id} of ENCRYPTION_KEYS`;

const wrongKey = (id: number): Error =>
  new Error(
    `${nameOf(id)} is not the one that this database was written with.`,
  );

function fingerprintOf(keys: Keys, id: number): Buffer {
  const key = id === INDEX_KEY_ID ? keys.index : keys.encryption.get(id);
  if (!key) {
    throw new Error(`${nameOf(id)} is missing, and this database needs it.`);
  }
  return createHmac('sha256', key).update('fingerprint').digest();
}

/** Either is enough: the oldest record may be damaged, or later ones written under a wrong key. */
const oldestOrMostFit = (fits: boolean[]): boolean =>
  fits[0] !== false || fits.filter(Boolean).length > fits.length / 2;

/** An unknown key id on just one record, beside known keys, is taken for damage. */
function keyIdsInUse(keys: Keys, samples: queries.Sample[]): number[] {
  const ids = samples.map(({keyId}) => keyId);
  const hasKnownKey = ids.some(id => keys.encryption.has(id));
  return ids.filter(
    (id, at) => !hasKnownKey || keys.encryption.has(id) || ids.indexOf(id) < at,
  );
}

function assertKeysFit(
  vault: Vault,
  keys: Keys,
  samples: queries.Sample[],
): void {
  const opened = samples.map(sample => ({
    ...sample,
    text: vault.tryOpen(sample.sealed, sample.owner)?.toString(),
  }));
  for (const id of keys.encryption.keys()) {
    const under = opened.filter(({keyId}) => keyId === id);
    if (!oldestOrMostFit(under.map(({text}) => text !== undefined))) {
      throw wrongKey(id);
    }
  }
  const found = opened.flatMap(({text, emailIndex}) =>
    text && emailIndex ? emailIndex.equals(indexEmail(vault, text)) : [],
  );
  if (!oldestOrMostFit(found)) {
    throw wrongKey(INDEX_KEY_ID);
  }
}

/**
 * Throws an error that names a wrong or missing key. A database that holds no
 * fingerprints yet is judged by its oldest records.
 */
export const checkKeys = ({db, vault}: Context, keys: Keys): Promise<void> =>
  db.transaction(async tx => {
    const known = await queries.lockFingerprints(tx);
    for (const [id, fingerprint] of known) {
      if (fingerprint && !fingerprint.equals(fingerprintOf(keys, id))) {
        throw wrongKey(id);
      }
    }

    const stored = known.has(INDEX_KEY_ID)
      ? []
      : await queries.selectSamples(tx);
    const samples = stored.filter(({keyId}) => !known.has(keyId));
    assertKeysFit(vault, keys, samples);

    const writingId = Math.max(...keys.encryption.keys());
    for (const id of new Set([
      ...keyIdsInUse(keys, samples),
      writingId,
      INDEX_KEY_ID,
    ])) {
      await queries.insertFingerprint(tx, id, fingerprintOf(keys, id));
    }
  });
