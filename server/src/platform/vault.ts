import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';
import type {Logger} from 'pino';

export interface Keys {
  /** 32-byte keys by id (1-255). The highest id writes; all of them read. */
  encryption: Map<number, Buffer>;
  /** Keys every digest, so it can never change. */
  index: Buffer;
}

export interface Vault {
  /** `owner` names the row and column. The result can't be decrypted under another. */
  seal(plain: string | Buffer, owner: string): Buffer;
  open(sealed: Buffer, owner: string): Buffer;
  /** Logs what can't be read and gives null, so that it spoils nothing else. */
  tryOpen(sealed: Buffer, owner: string): Buffer | null;
  /** Finds or checks a value without storing it. */
  digest(purpose: string, value: string): Buffer;
}

interface SealedColumn {
  seal: (vault: Vault, rowId: string, text: string) => Buffer;
  open: (vault: Vault, rowId: string, sealed: Buffer) => string;
  tryOpen: (vault: Vault, rowId: string, sealed: Buffer) => string | null;
}

/** A column of encrypted text. What is stored opens only under this name. */
export const sealedColumn = (name: string): SealedColumn => ({
  seal: (vault, rowId, text) => vault.seal(text, `${name}:${rowId}`),
  open: (vault, rowId, sealed) =>
    vault.open(sealed, `${name}:${rowId}`).toString(),
  tryOpen: (vault, rowId, sealed) =>
    vault.tryOpen(sealed, `${name}:${rowId}`)?.toString() ?? null,
});

// A sealed value is: key id (1 byte), IV, ciphertext, tag.
const CIPHER = 'aes-256-gcm';
const IV_LENGTH = 12;
const authTagLength = 16;

export function createVault(keys: Keys, log: Logger): Vault {
  const newestId = Math.max(...keys.encryption.keys());

  function keyWithId(id: number): Buffer {
    const key = keys.encryption.get(id);
    if (!key) {
      throw new Error(`Encryption key ${id} is missing from ENCRYPTION_KEYS.`);
    }
    return key;
  }

  return {
    seal(plain, owner) {
      const iv = randomBytes(IV_LENGTH);
      const cipher = createCipheriv(CIPHER, keyWithId(newestId), iv, {
        authTagLength,
      }).setAAD(Buffer.from(owner));
      return Buffer.concat([
        Buffer.of(newestId),
        iv,
        cipher.update(plain),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },
    open(sealed, owner) {
      const key = keyWithId(sealed.readUInt8());
      const iv = sealed.subarray(1, 1 + IV_LENGTH);
      const decipher = createDecipheriv(CIPHER, key, iv, {authTagLength})
        .setAAD(Buffer.from(owner))
        .setAuthTag(sealed.subarray(-authTagLength));
      return Buffer.concat([
        decipher.update(sealed.subarray(1 + IV_LENGTH, -authTagLength)),
        decipher.final(),
      ]);
    },
    tryOpen(sealed, owner) {
      try {
        return this.open(sealed, owner);
      } catch {
        log.error({record: owner}, 'unreadable record');
        return null;
      }
    },
    digest: (purpose, value) =>
      createHmac('sha256', keys.index).update(`${purpose}:${value}`).digest(),
  };
}
