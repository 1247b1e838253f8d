import {z} from 'zod';
import {returns, type Page, type Route} from './route';

/** In the order shown. Their rules are the rows of `badge_types`. */
export const badgeCodes = [
  'pioneer',
  'inviter',
  'connector',
  'ambassador',
  'debut',
  'regular',
  'veteran',
  'all-rounder',
  'traveller',
  'streak-3',
  'streak-7',
  'streak-30',
  'founder',
  'teammate',
  'first-host',
  'star-host',
  'full-house',
  'challenger',
  'champion',
  'organiser',
  'scout',
] as const;
export type BadgeCode = (typeof badgeCodes)[number];

export interface Badge {
  code: BadgeCode;
  name: string;
  condition: string;
  earnedAt: string | null;
  /** From 0 to `goal`. */
  progress: number;
  goal: number;
  /** Earned, and not yet celebrated on any of the user's phones. */
  isNew: boolean;
}

export const badgeRoutes = {
  list: {method: 'get', path: '/me/badges', output: returns<Page<Badge>>()},
  markSeen: {
    method: 'post',
    path: '/me/badges/:code/seen',
    input: z.object({code: z.enum(badgeCodes)}),
  },
} satisfies Record<string, Route>;

export interface BadgeServerEvents {
  'badge:earned': (badge: {code: BadgeCode}) => void;
  'badge:revoked': (badge: {code: BadgeCode}) => void;
}
