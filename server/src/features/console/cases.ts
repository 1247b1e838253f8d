import type {CommunityRule, ReportReason} from '@hitoase/contract/reports';
import type {Evidence} from '../reports/evidence';
import type {OpenReport} from '../reports/queries';
import {isProfile} from '../reports/targets';
import type {Content, Profile} from './enforcer';

/** Any of these can go together. They are carried out in this order. */
export const sanctions = ['hide', 'reset-name', 'warn', 'suspend'] as const;
export type Sanction = (typeof sanctions)[number];

/** What sanctions can act on: a reported target, or a user's record. */
export interface Case {
  userId: string | null;
  contents: Content[];
  profile?: Profile;
  /** Values for the placeholders in a warning's title. */
  about?: {context: string; title?: string};
}

/** The rule that the form suggests. */
export const likelyRules: Record<ReportReason, CommunityRule> = {
  spam: 'sport',
  harassment: 'respect',
  sexual: 'sport',
  violence: 'sport',
  fraud: 'sport',
  privacy: 'privacy',
  other: 'respect',
};

type Reported = OpenReport & {evidence: Evidence | null};

const namesIn = (evidence: Evidence | null): string[] =>
  evidence?.title ? [evidence.title, ...(evidence.earlierNames ?? [])] : [];

export const guestsIn = (reports: Reported[]): string[] => [
  ...new Set(reports.flatMap(({evidence}) => evidence?.guests ?? [])),
];

/** Takes one report, all of those on its target, and the guests' names in question. */
export function caseOfReports(
  {targetType: type, targetId: id, authorId, evidence}: Reported,
  reports: Reported[],
  guests: string[],
): Case {
  const contentIds = new Set(reports.flatMap(({contentId}) => contentId ?? []));
  const names = reports.flatMap(report => namesIn(report.evidence));
  return {
    userId: authorId,
    contents: [...contentIds].map(contentId => ({
      type: isProfile(type) ? 'image' : type,
      id: contentId,
    })),
    profile: isProfile(type)
      ? {type, id, names}
      : guests.length > 0
        ? {type: 'event', id, names: guests}
        : undefined,
    about: {context: type, title: evidence?.title},
  };
}

export const caseOfUser = (id: string, nickname: string): Case => ({
  userId: id,
  contents: [],
  profile: {type: 'user', id, names: [nickname]},
});

export function sanctionsFor(
  {userId, contents, profile}: Case,
  moderatorId: string,
): Sanction[] {
  const someoneElse = userId !== null && userId !== moderatorId;
  const possible = {
    hide: contents.length > 0,
    'reset-name': profile && (profile.type !== 'user' || userId),
    warn: someoneElse,
    suspend: someoneElse,
  };
  return sanctions.filter(sanction => possible[sanction]);
}
