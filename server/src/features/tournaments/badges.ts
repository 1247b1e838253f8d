import {entrantsOf} from '@hitoase/contract/tournamentState';
import compact from 'lodash/compact';
import type {Transaction} from '../../platform/database/database';
import {grantBadges, revokeBadge} from '../badges/service';
import type {Step} from './changes';
import {selectOrganiserIds, selectPlayers, type Lineup} from './queries';
import {replaceTitles} from './titles.queries';

const playersOf = async (
  tx: Transaction,
  lineups: Lineup[],
): Promise<string[]> => lineups.flatMap(await selectPlayers(tx, lineups));

/** Queries only at the draw and the finish, so that an ordinary result costs nothing. */
export async function grantTournamentBadges(
  tx: Transaction,
  steps: Step[],
): Promise<void> {
  const drawn = steps.flatMap(({before, after}) =>
    after.drawRevision && !before.drawRevision
      ? {id: after.id, teamIds: entrantsOf(after).map(({teamId}) => teamId)}
      : [],
  );
  const champions = steps.flatMap(({before, after: {id, championTeamId}}) =>
    championTeamId === before.championTeamId
      ? []
      : {id, teamIds: compact([championTeamId])},
  );
  const finishedIds = steps.flatMap(({before, after: {id, status}}) =>
    status === 'finished' && before.status !== status ? id : [],
  );
  if (drawn.length > 0) {
    await grantBadges(tx, await playersOf(tx, drawn), 'team-drawn');
  }
  for (const champion of champions) {
    const winnerIds = await playersOf(tx, [champion]);
    const dethronedIds = await replaceTitles(tx, champion.id, winnerIds);
    await revokeBadge(tx, dethronedIds, 'champion');
    await grantBadges(tx, winnerIds, 'tournament-won');
  }
  if (finishedIds.length > 0) {
    const organiserIds = await selectOrganiserIds(tx, finishedIds);
    await grantBadges(tx, organiserIds, 'tournament-finished');
  }
}
