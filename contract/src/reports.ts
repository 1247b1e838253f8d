import {z} from 'zod';
import {id, optionalText} from './fields';
import {returns, type Page, type Route} from './route';

export const REPORT_NOTE_MAX = 500;

export const reportReasons = [
  'spam',
  'harassment',
  'sexual',
  'violence',
  'fraud',
  'privacy',
  'other',
] as const;
export type ReportReason = (typeof reportReasons)[number];

/** Their words are `about.rules.sections.<rule>`. */
export const communityRules = [
  'respect',
  'sport',
  'honest',
  'privacy',
] as const;
export type CommunityRule = (typeof communityRules)[number];

const reportTarget = z.object({
  /** A tournament is reported as an `event`, by its own id or its event's. */
  targetType: z.enum(['event', 'message', 'user', 'image', 'team']),
  targetId: id,
});
export type ReportTarget = z.output<typeof reportTarget>;

export interface Report extends ReportTarget {
  id: string;
  reporterId: string;
  reason: ReportReason;
  note: string | null;
  status: 'open' | 'actioned' | 'dismissed';
  createdAt: string;
  resolvedAt: string | null;
}

/** What one sender wrote in one chat before a block or suspension hid it. */
export interface VanishedMessages {
  /** The last message's id. A report on it covers the earlier messages too. */
  id: string;
  /** Null in a direct chat. */
  teamName: string | null;
  count: number;
  lastAt: string;
}

export const reportRoutes = {
  vanished: {
    method: 'get',
    path: '/me/messages/vanished',
    output: returns<Page<VanishedMessages>>(),
  },
  create: {
    method: 'post',
    path: '/reports',
    status: 201,
    input: reportTarget.extend({
      reason: z.enum(reportReasons),
      note: optionalText({max: REPORT_NOTE_MAX, multiline: true}),
    }),
    output: returns<Report>(),
  },
} satisfies Record<string, Route>;

export const reportRefusals = {
  'report-own': 400,
  'already-reported': 409,
  'own-case': 403,
} as const;

export const reportNotificationKinds = [
  'report-resolved',
  'content-hidden',
  'content-restored',
  'event-hidden',
  'event-restored',
  'name-reset',
  'account-warned',
  'account-restored',
] as const;
