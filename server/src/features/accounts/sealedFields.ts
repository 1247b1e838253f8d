import type {Gender} from '@hitoase/contract/accounts';
import type {Vault} from '../../platform/vault';

// Padded, or the length of the ciphertext would give the gender away.
const GENDER_LENGTH = 8;

export const indexEmail = (vault: Vault, email: string): Buffer =>
  vault.digest('email', email);

export const sealEmail = (vault: Vault, id: string, email: string): Buffer =>
  vault.seal(email, `users.email:${id}`);

export const openEmail = (vault: Vault, id: string, sealed: Buffer): string =>
  vault.open(sealed, `users.email:${id}`).toString();

export const sealGender = (
  vault: Vault,
  id: string,
  gender: Gender | null,
): Buffer | null =>
  gender && vault.seal(gender.padEnd(GENDER_LENGTH), `users.gender:${id}`);

export const openGender = (
  vault: Vault,
  id: string,
  sealed: Buffer | null,
): Gender | null =>
  sealed &&
  (vault.open(sealed, `users.gender:${id}`).toString().trim() as Gender);
