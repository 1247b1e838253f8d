import type {Logger} from 'pino';
import type {Clock} from './clock';
import type {Database} from './database/database';
import type {ImageScanner} from './imageScanner';
import type {Limiter} from './limiter';
import type {Mailer} from './mailer';
import type {PushSender} from './pushSender';
import type {Vault} from './vault';
import type {WordCheck} from './words/wordCheck';

/** What an operator tells the features about this installation. */
export interface Site {
  /** Where phones and browsers reach this server, with no final slash. */
  publicUrl: string;
  mediaDir: string;
  contactEmail: string;
  appleTeamId?: string;
  androidFingerprints?: string[];
  appStoreUrl?: string;
  playStoreUrl?: string;
}

/** All that a service needs from outside. */
export interface Context {
  site: Site;
  db: Database;
  vault: Vault;
  clock: Clock;
  limiter: Limiter;
  mailer: Mailer;
  log: Logger;
  wordCheck: WordCheck;
  hashPassword: (password: string) => Promise<string>;
  pushSender?: PushSender;
  scanner?: ImageScanner;
}
