import {z} from 'zod';
import {password} from './fields';
import {returns, type Page, type Route} from './route';

export const consequenceKinds = [
  'event',
  'tournament',
  'place',
  'handover',
  'closure',
] as const;

/** An event, tournament or team that a deletion touches. */
export interface Affected {
  id: string;
  name: string;
  startsAt: string | null;
  /** Who takes a team over, unless they are hidden from the user. */
  heirNickname: string | null;
}

/** One thing that deleting the account would do to what others share. */
export interface Consequence {
  kind: (typeof consequenceKinds)[number];
  count: number;
  /** The first 20. */
  affected: Affected[];
}

export const leavingRoutes = {
  preview: {
    method: 'get',
    path: '/me/deletion',
    output: returns<Page<Consequence>>(),
  },
  deleteAccount: {
    method: 'delete',
    path: '/me',
    input: z.object({password: password(1)}),
  },
} satisfies Record<string, Route>;
