import {
  collectPart,
  type FeedEvent,
  type FeedPart,
  type ReceivedParts,
} from '@hitoase/contract/tournamentFeed';
import type {Tournament} from '@hitoase/contract/tournamentState';
import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {eventKeys, refetchEvents} from '../events/eventCache';
import {useRoom} from '../live/useRoom';
import {useServerEvent} from '../live/useServerEvent';
import {
  cachedTournament,
  catchUpOnExtras,
  fetchTournament,
  cacheChange,
  cacheSpectatorLink,
  cachePoint,
  refetchTournament,
  tournamentKeys,
} from './tournamentCache';
import {useCloseStrandedScoreboards} from './useCloseStrandedScoreboards';

/** Long enough for the rest of a change's events to arrive. */
const GATHERING_MS = 250;
const CATCH_UP_MS = 500;

/** One tournament, kept in step with the server, and whether it is. */
export function useTournament(id: string): {
  query: UseQueryResult<Tournament>;
  inSync: boolean;
} {
  const heard = useRef<ReceivedParts>({});
  const [newest, setNewest] = useState<Record<string, number>>({});
  const isBehind = (copy?: Tournament): boolean =>
    copy !== undefined && copy.revision < (newest[id] ?? 0);
  const noteRevision = ({revision = 0}): void =>
    setNewest(known => ({[id]: Math.max(known[id] ?? 0, revision)}));
  // `noteRevision` redraws the screen, so it is skipped if the cache already has this revision.
  const noteIfMissed = (part: FeedPart): void => {
    if ((cachedTournament(id)?.revision ?? 0) < part.revision) {
      noteRevision(part);
    }
  };

  const onPart = (event: FeedEvent) => (part: FeedPart) => {
    if (part.tournamentId === id) {
      const gathered = collectPart(heard.current, event, part);
      heard.current = gathered.heard;
      if (!(gathered.whole && cacheChange(gathered.whole))) {
        setTimeout(() => noteIfMissed(part), GATHERING_MS);
      }
    }
  };
  useServerEvent('tournament:updated', onPart('tournament:updated'));
  useServerEvent('match:updated', onPart('match:updated'));
  useServerEvent('standings:updated', onPart('standings:updated'));
  useServerEvent('spectator-link:switched', cacheSpectatorLink);
  useServerEvent('match:live', cachePoint);
  useServerEvent(
    'scorekeepers:changed',
    ({tournamentId}) => tournamentId === id && refetchTournament(id),
  );
  const inRoom = useRoom(
    {type: 'tournament', id},
    {
      onJoined(greeting) {
        greeting.points?.forEach(cachePoint);
        noteRevision(greeting);
        catchUpOnExtras(id, greeting);
        refetchEvents(eventKeys.announcements);
      },
      onClosed: () => refetchTournament(id),
    },
  );

  const query = useQuery({
    queryKey: tournamentKeys.detail(id),
    queryFn: () => fetchTournament(id),
    refetchInterval: ({state}) => inRoom && isBehind(state.data) && CATCH_UP_MS,
    // A covered screen is redrawn when it returns to the front.
    notifyOnChangeProps: useIsFocused() ? undefined : [],
  });
  useCloseStrandedScoreboards(query.data?.matches);
  const catchingUp =
    query.isError || (query.isFetching && isBehind(query.data));
  return {query, inSync: inRoom && !catchingUp};
}
