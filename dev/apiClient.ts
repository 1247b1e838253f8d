import {
  accountRoutes,
  type SignedIn,
  type Tokens,
  type User,
} from '@hitoase/contract/accounts';
import type {ErrorBody} from '@hitoase/contract/errors';
import type {Language} from '@hitoase/contract/languages';
import {
  toRequest,
  type Output,
  type RawInput,
  type Route,
} from '@hitoase/contract/route';
import axios from 'axios';

/** Calls a route. A refusal is thrown with its status, code and fields. */
export type Call = <R extends Route>(
  route: R,
  input: RawInput<R>,
) => Promise<Output<R>>;

/** A signed-in user, for the seed, the tests and the benchmarks. */
export interface Actor extends User {
  tokens: Tokens;
  call: Call;
}

export const callerAt =
  (baseURL: string, accessToken?: string, language?: Language): Call =>
  async (route, input) => {
    const {status, data} = await axios.request<unknown>({
      ...toRequest(route, input),
      baseURL,
      proxy: false,
      validateStatus: null,
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        'Accept-Language': language,
      },
    });
    if (status >= 400) {
      throw Object.assign(new Error(), {status}, (data as ErrorBody).error);
    }
    return data as Output<typeof route>;
  };

export function actorAt(url: string, {user, ...tokens}: SignedIn): Actor {
  const send: Call = (route, input) =>
    callerAt(url, tokens.accessToken)(route, input);

  const call: Call = (route, input) =>
    send(route, input).catch(async (error: Error & ErrorBody['error']) => {
      if (error.code !== 'unauthenticated') {
        throw error;
      }
      Object.assign(tokens, await send(accountRoutes.refresh, tokens));
      return send(route, input);
    });

  return {...user, tokens, call};
}
