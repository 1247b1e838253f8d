import {randomUUID} from 'node:crypto';
import {accountRoutes} from '@hitoase/contract/accounts';
import type {Language} from '@hitoase/contract/languages';
import type {RawInput} from '@hitoase/contract/route';
import {actorAt, callerAt, type Actor} from './apiClient';
import {PASSWORD} from './seed/people';

type Form = Partial<RawInput<typeof accountRoutes.signUp>> & {
  language?: Language;
};

/** A new user in Tokyo, for a test or a benchmark. */
export async function signUpAt(
  url: string,
  nickname = 'Player',
  {language, ...form}: Form = {},
): Promise<Actor> {
  const signedIn = await callerAt(
    url,
    undefined,
    language,
  )(accountRoutes.signUp, {
    nickname,
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    region: 'tokyo',
    ...form,
  });
  return actorAt(url, signedIn);
}
