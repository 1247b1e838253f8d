import {z} from 'zod';
import {byId, id, optionalText, retryFields, text} from './fields';
import type {Image} from './images';
import type {Person} from './people';
import {publicText} from './publicText';
import {region, type Region} from './regions';
import {returns, type Page, type Route} from './route';
import {sport, type Sport} from './sports';

export const TEAM_NAME_MAX = 30;
export const ABOUT_MAX = 500;
export const INVITE_LINK_DAYS = 7;

export interface Team {
  id: string;
  ownerId: string;
  conversationId: string;
  name: string;
  sport: Sport;
  photo: Image | null;
  memberCount: number;
  /** Anyone can find it and ask to join. Otherwise it is private. */
  recruiting: boolean;
  region: Region | null;
  about: string | null;
  createdAt: string;
}

export interface Member extends Person {
  role: 'owner' | 'member';
  joinedAt: string;
}

export interface TeamDetail extends Team {
  /** The owner first, then in order of joining. */
  members: Member[];
  /** The photo that others see while a new one waits for its check. */
  currentPhoto: Image | null;
}

/** What an invite or a link shows of a team before joining. */
export interface TeamPreview extends Team {
  owner: Person;
  joined: boolean;
}

export interface ReceivedInvite extends TeamPreview {
  /** Who sent it, unless the viewer no longer sees them. */
  inviter: Person | null;
}

export interface LinkedTeam extends TeamPreview {
  /** The viewer was removed from it, so a link alone won't let them in. */
  needsInvite: boolean;
}

export interface Candidate extends Person {
  standing: 'member' | 'invited' | null;
}

/** The ways into a team that its owner has opened. */
export interface OpenInvites {
  people: Candidate[];
  /** When the last link stops working, if any still works. */
  linksExpireAt: string | null;
}

const teamFields = z.object({
  name: publicText(text({max: TEAM_NAME_MAX})),
  sport,
  photoId: id.nullish(),
  recruiting: z.boolean().optional(),
  region: region.nullish(),
  about: publicText(optionalText({max: ABOUT_MAX, multiline: true})),
});
export type TeamFields = z.output<typeof teamFields>;

const byMember = byId.extend({userId: id});
export type TeamAndUser = z.output<typeof byMember>;

const byToken = z.object({token: text({max: 200})});

export const teamRoutes = {
  create: {
    method: 'post',
    path: '/teams',
    status: 201,
    input: teamFields.extend(retryFields),
    output: returns<TeamDetail>(),
  },
  mine: {method: 'get', path: '/me/teams', output: returns<Page<Team>>()},
  read: {
    method: 'get',
    path: '/teams/:id',
    input: byId,
    output: returns<TeamDetail>(),
  },
  update: {
    method: 'patch',
    path: '/teams/:id',
    // Tournament entries rely on the sport staying the same.
    input: teamFields.omit({sport: true}).partial().extend({id}),
    output: returns<TeamDetail>(),
  },
  delete: {method: 'delete', path: '/teams/:id', input: byId},
  /** A member leaves the team by passing their own id. */
  removeMember: {
    method: 'delete',
    path: '/teams/:id/members/:userId',
    input: byMember,
  },
  transfer: {method: 'put', path: '/teams/:id/owner', input: byMember},
} satisfies Record<string, Route>;

export const inviteRoutes = {
  search: {
    method: 'get',
    path: '/teams/:id/candidates',
    input: byId.extend({q: text({max: 200})}),
    output: returns<Page<Candidate>>(),
  },
  sent: {
    method: 'get',
    path: '/teams/:id/invites',
    input: byId,
    output: returns<OpenInvites>(),
  },
  invite: {method: 'put', path: '/teams/:id/invites/:userId', input: byMember},
  /** The invited person declines by passing their own id. */
  withdraw: {
    method: 'delete',
    path: '/teams/:id/invites/:userId',
    input: byMember,
  },
  received: {
    method: 'get',
    path: '/me/team-invites',
    output: returns<Page<ReceivedInvite>>(),
  },
  accept: {
    method: 'post',
    path: '/teams/:id/members',
    input: byId,
    output: returns<TeamDetail>(),
  },
  createLink: {
    method: 'post',
    path: '/teams/:id/invite-link',
    status: 201,
    input: byId,
    output: returns<{token: string; url: string; expiresAt: string}>(),
  },
  revokeLinks: {method: 'delete', path: '/teams/:id/invite-link', input: byId},
  previewLink: {
    method: 'get',
    path: '/team-invites',
    input: byToken,
    output: returns<LinkedTeam>(),
  },
  joinByLink: {
    method: 'post',
    path: '/teams/join',
    input: byToken,
    output: returns<TeamDetail>(),
  },
} satisfies Record<string, Route>;

export const teamRefusals = {
  'owner-only': 403,
  'owner-cannot-leave': 409,
  'cannot-become-owner': 409,
  'team-full': 409,
  'team-region-required': 400,
  'team-sport-fixed': 409,
  'too-many-teams': 409,
  'too-many-invites': 409,
  'already-member': 409,
  'invite-link-dead': 404,
  'personal-invite-needed': 403,
} as const;

export const teamNotificationKinds = [
  'team-invited',
  'team-joined',
  'join-requested',
  'join-answered',
  'team-removed',
  'team-transferred',
  'team-deleted',
] as const;

export interface TeamServerEvents {
  /** Its details, members or invites changed: refetch them. */
  'team:changed': (change: {teamId: string}) => void;
  'membership:removed': (lost: {
    teamId: string;
    conversationId: string;
  }) => void;
}
