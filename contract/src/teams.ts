import {z} from 'zod';
import {text} from './fields';
import type {Image} from './images';
import {returns, type Page, type Route} from './route';
import {sport, type Sport} from './sports';

export const TEAM_NAME_MAX = 30;

export interface Team {
  id: string;
  ownerId: string;
  name: string;
  sport: Sport;
  photo: Image | null;
  memberCount: number;
  createdAt: string;
}

export const teamRoutes = {
  create: {
    method: 'post',
    path: '/teams',
    status: 201,
    input: z.object({name: text({max: TEAM_NAME_MAX}), sport}),
    output: returns<Team>(),
  },
  mine: {method: 'get', path: '/me/teams', output: returns<Page<Team>>()},
} satisfies Record<string, Route>;

export const teamRefusals = {} as const;

export const teamNoticeKinds = [] as const;

export interface TeamServerEvents {
  'membership:removed': (lost: {
    teamId: string;
    conversationId: string;
  }) => void;
}
