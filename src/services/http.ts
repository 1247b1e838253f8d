import {accountRoutes} from '@hitoase/contract/accounts';
import type {ErrorBody} from '@hitoase/contract/errors';
import {
  toRequest,
  type Output,
  type RawInput,
  type Route,
} from '@hitoase/contract/route';
import axios, {isAxiosError, type AxiosRequestConfig} from 'axios';
import {translator} from '../../translations/translator';
import {getDevice} from '../device/device';
import type {Session} from '../store/session';
import {ApiError, hasCode} from './apiError';
import {currentSession, forgetSession, keepSession} from './session';

export const TIMEOUT_MS = 15_000;

async function send<Body>(
  config: AxiosRequestConfig,
  session?: Session | null,
): Promise<Body> {
  try {
    const {data} = await axios.request<Body>({
      baseURL: getDevice().serverUrl,
      timeout: TIMEOUT_MS,
      ...config,
      headers: {
        'Accept-Language': translator.language,
        Authorization: session && `Bearer ${session.accessToken}`,
        ...config.headers,
      },
    });
    return data;
  } catch (error) {
    throw isAxiosError<ErrorBody>(error)
      ? new ApiError(error.response?.data)
      : error;
  }
}

async function refresh(session: Session): Promise<void> {
  const {refreshToken} = session;
  try {
    const tokens = await send<Output<typeof accountRoutes.refresh>>(
      toRequest(accountRoutes.refresh, {refreshToken}),
    );
    if (currentSession() === session) {
      await keepSession({...session, ...tokens});
    }
  } catch (error) {
    if (needsRenewal(error) && currentSession() === session) {
      await forgetSession(error.message);
    }
    throw error;
  }
}

let refreshing: Promise<void> | undefined;

/** Whether to try a refresh, which gives a new token or else ends the sign-in. */
export const needsRenewal = (error: unknown): error is ApiError =>
  hasCode(error, 'unauthenticated', 'account-suspended');

/** All who were refused with the same session share one refresh. */
export async function renewSession(refused: Session | null): Promise<void> {
  if (refused && refused === currentSession()) {
    refreshing ??= refresh(refused).finally(() => (refreshing = undefined));
  }
  await refreshing;
}

/** Sends as the signed-in user, and once more if the token had expired. */
export async function sendSignedIn<Body>(
  config: AxiosRequestConfig,
): Promise<Body> {
  const session = currentSession();
  try {
    return await send(config, session);
  } catch (error) {
    if (!needsRenewal(error)) {
      throw error;
    }
    await renewSession(session);
    return send(config, currentSession());
  }
}

type Api<Routes extends Record<string, Route>> = {
  [Name in keyof Routes]: (
    input: RawInput<Routes[Name]>,
  ) => Promise<Output<Routes[Name]>>;
};

/** Turns a routes table into functions that call it. */
export const createApi = <Routes extends Record<string, Route>>(
  routes: Routes,
): Api<Routes> =>
  // The cast restores the key types that `fromEntries` loses.
  Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [
      name,
      (input: unknown) =>
        (route.open ? send : sendSignedIn)(toRequest(route, input)),
    ]),
  ) as Api<Routes>;
