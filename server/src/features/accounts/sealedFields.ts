import type {Gender} from '@hitoase/contract/accounts';
import {sealedColumn, type Vault} from '../../platform/vault';

// Padded, or the length of the ciphertext would give the gender away.
const GENDER_LENGTH = 8;

export const indexEmail = (vault: Vault, email: string): Buffer =>
  vault.digest('email', email);

/** The rate-limit key for an e-mail address. */
export const emailKey = (vault: Vault, email: string): string =>
  indexEmail(vault, email).toString('hex');

export const {
  seal: sealEmail,
  open: openEmail,
  tryOpen: tryOpenEmail,
} = sealedColumn('users.email');

/** An address as it waits in the job queue. */
export const sealQueuedEmail = (vault: Vault, email: string): string =>
  vault.seal(email, 'jobs.email').toString('base64');

export const openQueuedEmail = (vault: Vault, sealed: string): string =>
  vault.open(Buffer.from(sealed, 'base64'), 'jobs.email').toString();

const genderColumn = sealedColumn('users.gender');

export const sealGender = (
  vault: Vault,
  id: string,
  gender: Gender | null,
): Buffer | null =>
  gender && genderColumn.seal(vault, id, gender.padEnd(GENDER_LENGTH));

export const openGender = (
  vault: Vault,
  id: string,
  sealed: Buffer | null,
): Gender | null =>
  sealed && // Only `sealGender` writes this column.
  ((genderColumn.tryOpen(vault, id, sealed)?.trim() ?? null) as Gender | null);
