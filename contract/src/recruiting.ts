import {z} from 'zod';
import {byId, id, timeCursor} from './fields';
import type {Person} from './people';
import {region} from './regions';
import {returns, type Page, type Route} from './route';
import {sport} from './sports';
import type {Team, TeamPreview} from './teams';

/** A recruiting team's public page. It names nobody but the owner. */
export interface PublicTeam extends TeamPreview {
  /** The viewer has asked to join, and waits for the answer. */
  requested: boolean;
}

export interface Applicant extends Person {
  requestedAt: string;
}

const byApplicant = byId.extend({userId: id});

export const recruitingRoutes = {
  /** The teams that most recently began recruiting come first. */
  list: {
    method: 'get',
    path: '/teams',
    input: z.object({
      region: region.optional(),
      sport: sport.optional(),
      cursor: timeCursor,
    }),
    output: returns<Page<Team>>(),
  },
  read: {
    method: 'get',
    path: '/teams/:id/public',
    input: byId,
    output: returns<PublicTeam>(),
  },
  request: {method: 'post', path: '/teams/:id/requests', input: byId},
  applicants: {
    method: 'get',
    path: '/teams/:id/requests',
    input: byId.extend({cursor: timeCursor}),
    output: returns<Page<Applicant>>(),
  },
  accept: {
    method: 'post',
    path: '/teams/:id/requests/:userId/accept',
    input: byApplicant,
  },
  /** An applicant withdraws their request by passing their own id. */
  decline: {
    method: 'delete',
    path: '/teams/:id/requests/:userId',
    input: byApplicant,
  },
} satisfies Record<string, Route>;
