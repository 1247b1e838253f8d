import type {Context} from './context';

/** The signed-in user for whom a query runs. */
export interface Viewer {
  id: string;
  /** Lets a query sign image URLs for this viewer alone. */
  imagePass: {origin: string; expires: number; key: Buffer};
}

/** The viewer behind a request or a socket. */
export interface Caller extends Viewer {
  sessionId: string;
}

export interface Authenticator {
  /** Refuses a missing or expired token and a suspended account. */
  identify(accessToken: string): Promise<Caller>;
  /** The ids of the sessions that have not ended and whose accounts are active. */
  stillValid(sessionIds: string[]): Promise<string[]>;
}

const PASS_STEP_SECONDS = 30 * 60;

/** 45 to 75 minutes ahead, in steps, so that phones can cache by URL. */
const passExpiry = (now: Date): number =>
  (Math.round(now.getTime() / 1000 / PASS_STEP_SECONDS) + 2) *
  PASS_STEP_SECONDS;

export const viewerOf = (
  {site, vault, clock}: Context,
  id: string,
  expires = passExpiry(clock.now()),
): Viewer => ({
  id,
  imagePass: {
    origin: site.publicUrl,
    expires,
    key: vault.digest('image-pass', `${id}:${expires}`),
  },
});
