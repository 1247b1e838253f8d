import {hash, verify} from '@node-rs/argon2';
import {dictionary} from '@zxcvbn-ts/language-common';
import pLimit from 'p-limit';
import type {Context} from '../../platform/context';
import {Refusal} from '../../platform/refusal';

const commonPasswords = new Set(dictionary['passwords-common']);
const SHORT_PART_REPEATED = /^(.{1,4})\1+$/;

// Argon2id shares four threads with file access and compression.
const twoAtATime = pLimit(2);

export function assertHardToGuess(password: string): void {
  if (
    commonPasswords.has(password.toLowerCase()) ||
    SHORT_PART_REPEATED.test(password)
  ) {
    throw new Refusal('password-too-common', {field: 'password'});
  }
}

export const hashWithArgon2 = (password: string): Promise<string> =>
  twoAtATime(() => hash(password));

/** Takes as long without a hash, so timing doesn't tell who has an account. */
export const matchesPassword = (
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> =>
  twoAtATime(() =>
    passwordHash
      ? verify(passwordHash, password)
      : hash(password).then(() => false),
  );

export async function hashChangedPassword(
  {hashPassword}: Context,
  currentHash: string,
  password: string,
): Promise<string> {
  if (await matchesPassword(currentHash, password)) {
    throw new Refusal('password-unchanged', {field: 'password'});
  }
  assertHardToGuess(password);
  return hashPassword(password);
}
