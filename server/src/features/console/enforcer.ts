import type {CommunityRule} from '@hitoase/contract/reports';
import type {Transaction} from '../../platform/database/database';

/** Something that can be hidden. */
export interface Content {
  type: 'event' | 'message' | 'image';
  id: string;
}

/** Something with a name that a moderator can reset. For an event, these are its guests' names. */
export interface Profile {
  type: 'user' | 'team' | 'event';
  id: string;
  /** The names that the moderator saw. A name chosen since is not reset. */
  names: string[];
}

export interface Changed {
  authorId: string | null;
  /** It is an image that nothing shows any more. */
  replaced?: boolean;
}

/** Each method also applies the consequences. It returns nothing if nothing changed. */
export interface Enforcer {
  hide(tx: Transaction, content: Content): Promise<Changed | undefined>;
  /** `shown` is false while a suspension or another hiding still covers it. */
  restore(
    tx: Transaction,
    content: Content,
  ): Promise<{shown: boolean} | undefined>;
  resetName(
    tx: Transaction,
    profile: Profile,
    rule: CommunityRule,
  ): Promise<Changed | undefined>;
  suspend(
    tx: Transaction,
    userId: string,
    rule: CommunityRule,
  ): Promise<boolean>;
  lift(tx: Transaction, userId: string): Promise<boolean>;
}
