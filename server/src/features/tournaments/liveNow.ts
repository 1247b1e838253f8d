import type {Language} from '@hitoase/contract/languages';
import {applyPoint} from '@hitoase/contract/tournamentFeed';
import type {LiveTournament} from '@hitoase/contract/tournamentState';
import {liveCardOf} from '../../../../translations/tournament/liveCard';
import type {Context} from '../../platform/context';
import {selectLive, type LiveFilters} from './queries';
import {readStateAt} from './stateCache';

export async function listLive(
  {db, clock}: Context,
  userId: string,
  filters: LiveFilters,
  language: Language,
): Promise<LiveTournament[]> {
  const now = clock.now();
  const rows = await selectLive(db, userId, filters, now);
  return Promise.all(
    rows.map(async ({points, revision, ...listed}) => {
      const state = await readStateAt(db, listed.id, revision);
      const current = points.reduce(applyPoint, state);
      return {...listed, ...liveCardOf(current, language, now.getTime())};
    }),
  );
}
