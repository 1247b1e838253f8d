import type {TeamDetail} from '@hitoase/contract/teams';
import type {QueryKey} from '@tanstack/react-query';
import {queryClient} from '../../services/queryClient';
import {chatKeys, refetchInbox} from '../chat/chatCache';
import {eventKeys} from '../events/eventCache';
import {refetchSoon} from '../live/refetchSoon';

export const teamKeys = {
  all: ['teams'],
  mine: ['teams', 'mine'],
  received: ['teams', 'received'],
  detail: (id: string): QueryKey => ['teams', id],
  recruiting: (filters: object): QueryKey => ['teams', 'recruiting', filters],
  publicPage: (id: string): QueryKey => ['teams', id, 'public'],
  applicants: (id: string): QueryKey => ['teams', id, 'applicants'],
  sent: (id: string): QueryKey => ['teams', id, 'sent'],
  search: (id: string, q: string): QueryKey => ['teams', id, 'search', q],
  link: (token: string): QueryKey => ['teams', 'link', token],
};

/** Chats show their team, and membership decides which events are seen, so both follow. */
export function refetchTeams(): Promise<void> {
  refetchInbox();
  refetchSoon(eventKeys.all);
  void queryClient.invalidateQueries({queryKey: chatKeys.details});
  return queryClient.invalidateQueries({queryKey: teamKeys.all});
}

export function cacheTeam(team: TeamDetail): void {
  queryClient.setQueryData(teamKeys.detail(team.id), team);
  void refetchTeams();
}
