import {withLive} from '@hitoase/contract/liveScores';
import type {LiveCard, LiveTournament} from '@hitoase/contract/tournamentState';
import {useHeardScores} from '../../store/heardScores';
import {refetchSoon} from '../live/refetchSoon';
import {useRoom} from '../live/useRoom';
import {useServerEvent} from '../live/useServerEvent';
import {cachePoint, tournamentKeys} from './tournamentCache';

const refetchCards = (): void => refetchSoon(tournamentKeys.liveNow);

/** A card's match with its latest point. Any other change loads the cards again. */
export function useLiveCard({
  id,
  revision,
  featured,
  inPlayCount,
}: LiveTournament): LiveCard['featured'] {
  const matchId = featured?.match.id ?? '';
  const hear = ({tournamentId}: {tournamentId: string}): unknown =>
    tournamentId === id && refetchCards();

  useServerEvent('tournament:updated', hear);
  useServerEvent('match:updated', hear);
  useServerEvent('match:live', point => {
    if (point.matchId === matchId) {
      cachePoint(point);
    } else if (inPlayCount === 0 || point.live.tick <= 1) {
      hear(point);
    }
  });
  useRoom(
    {type: 'tournament', id},
    {
      onJoined(greeting) {
        greeting.points?.forEach(cachePoint);
        if (greeting.revision !== revision) {
          refetchCards();
        }
      },
      onClosed: refetchCards,
    },
  );

  const heard = useHeardScores(scores => scores[matchId]);
  return featured && {...featured, match: withLive(featured.match, heard)};
}
