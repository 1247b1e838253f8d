import {useEffect, useRef} from 'react';
import {refetchSoon} from '../live/refetchSoon';
import {useServerEvent} from '../live/useServerEvent';
import {useToday} from '../../store/clock';
import {eventKeys, patchCounts, refetchEvents} from './eventCache';

/** Yesterday's events leave the lists. */
function useRefetchAtMidnight(): void {
  const today = useToday();
  const firstDay = useRef(today);
  useEffect(() => {
    if (today !== firstDay.current) {
      refetchEvents();
    }
  }, [today]);
}

export function useEventUpdates(): void {
  useRefetchAtMidnight();
  useServerEvent('event:counts', counts => {
    patchCounts(counts);
    // The payload names nobody, so the entrants come over REST.
    refetchSoon(eventKeys.detail(counts.eventId));
  });
  useServerEvent('membership:removed', () => refetchSoon(eventKeys.schedule));
  useServerEvent('event:changed', () => refetchSoon(eventKeys.all));
  useServerEvent('notification:new', ({eventId, tournamentId, teamId}) => {
    if (eventId) {
      refetchEvents();
    } else if (tournamentId || teamId) {
      // The schedule holds the tournaments of the user's teams, and reminders follow it.
      refetchSoon(eventKeys.schedule);
    }
  });
}
