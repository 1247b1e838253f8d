import {useEffect, useEffectEvent, useRef} from 'react';
import {eventKeys, refetchEvents} from '../events/eventCache';
import {useServerEvent} from '../live/useServerEvent';
import {refetchTeams} from './teamCache';
import {useForgetTeam} from './useForgetTeam';
import {useMyTeams} from './useMyTeams';

export function useTeamUpdates(): void {
  const forgetTeam = useForgetTeam();
  useServerEvent('team:changed', refetchTeams);
  useServerEvent(
    'message:new',
    ({eventId}) => eventId && refetchEvents(eventKeys.lists),
  );
  useServerEvent('membership:removed', ({teamId, conversationId}) =>
    forgetTeam({id: teamId, conversationId}),
  );

  // A removal while the app was away shows as a team missing from the list.
  const {data: teams} = useMyTeams();
  const known = useRef(teams);
  const onMissing = useEffectEvent(forgetTeam);
  useEffect(() => {
    if (teams) {
      known.current
        ?.filter(({id}) => !teams.some(team => team.id === id))
        .forEach(team => onMissing(team));
      known.current = teams;
    }
  }, [teams]);
}
