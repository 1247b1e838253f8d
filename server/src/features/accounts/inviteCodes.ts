import {randomInt} from 'node:crypto';
import type {Queryable} from '../../platform/database/database';
import {Refusal} from '../../platform/refusal';
import {findInviteCodeOwner} from './queries';

// Without 0, O, 1, I and L, which people mistake for each other.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export async function issueInviteCode(db: Queryable): Promise<string> {
  const code = Array.from(
    {length: 8},
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');
  return (await findInviteCodeOwner(db, code)) ? issueInviteCode(db) : code;
}

export async function inviterOf(db: Queryable, code: string): Promise<string> {
  const inviter = await findInviteCodeOwner(db, code);
  if (!inviter) {
    throw new Refusal('invite-code-unknown', {field: 'inviteCode'});
  }
  return inviter.id;
}
