import {z} from 'zod';
import {byId, id, text} from './fields';
import type {Person} from './people';
import {returns, type Page, type Route} from './route';
import type {TournamentSummary} from './tournamentState';

export const SCOREKEEPERS_MAX = 100;

export interface Scorekeepers extends Page<Person> {
  /** The link that gives the role, while it is on. */
  url: string | null;
}

/** What the link shows before it is accepted. */
export interface LinkedTournament extends TournamentSummary {
  organiser: Person | null;
  /** The viewer is its organiser, or a scorekeeper already. */
  canScore: boolean;
}

const byToken = z.object({token: text({max: 200})});

export const scorekeeperRoutes = {
  list: {
    method: 'get',
    path: '/tournaments/:id/scorekeepers',
    input: byId,
    output: returns<Scorekeepers>(),
  },
  openLink: {
    method: 'post',
    path: '/tournaments/:id/scorekeeper-link',
    input: byId,
    output: returns<{token: string; url: string}>(),
  },
  revokeLink: {
    method: 'delete',
    path: '/tournaments/:id/scorekeeper-link',
    input: byId,
  },
  previewLink: {
    method: 'get',
    path: '/scorekeeper-invites',
    input: byToken,
    output: returns<LinkedTournament>(),
  },
  join: {
    method: 'post',
    path: '/tournaments/scorekeepers',
    input: byToken,
    output: returns<{tournamentId: string}>(),
  },
  remove: {
    method: 'delete',
    path: '/tournaments/:id/scorekeepers/:userId',
    input: byId.extend({userId: id}),
  },
} satisfies Record<string, Route>;

export interface ScorekeeperServerEvents {
  /** Goes to the organiser, and to whoever got or lost the role. */
  'scorekeepers:changed': (change: {tournamentId: string}) => void;
}
