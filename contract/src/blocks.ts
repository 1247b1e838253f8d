import {z} from 'zod';
import {id, timeCursor} from './fields';
import type {Person} from './people';
import {returns, type Page, type Route} from './route';

export interface BlockedUser extends Pick<Person, 'id' | 'nickname'> {
  blockedAt: string;
}

const byUser = z.object({userId: id});

export const blockRoutes = {
  list: {
    method: 'get',
    path: '/me/blocks',
    input: z.object({cursor: timeCursor}),
    output: returns<Page<BlockedUser>>(),
  },
  block: {method: 'put', path: '/me/blocks/:userId', input: byUser},
  unblock: {method: 'delete', path: '/me/blocks/:userId', input: byUser},
} satisfies Record<string, Route>;

export const blockRefusals = {'block-self': 400} as const;

export interface VisibilityChange {
  /** The person, event or image that changed. Without an id, anything may have. */
  subjectId?: string;
  /** What an app that holds no copy of the subject refetches. By default, everything. */
  otherwise?: 'nothing' | 'overviews';
}

export interface VisibilityServerEvents {
  /** What this user may see has changed: refetch. It never says why. */
  'visibility:changed': (change: VisibilityChange) => void;
}
