import type {TournamentState} from '@hitoase/contract/tournaments';
import type {Transaction} from '../../platform/database/database';
import {grantBadges} from '../badges/service';
import {selectMembers, selectOrganiser} from './queries';
import {acceptedOf} from './rules/entries';

/** Only the draw and the finish cost a query; other results cost none. */
export async function grantTournamentBadges(
  tx: Transaction,
  before: TournamentState,
  after: TournamentState,
): Promise<void> {
  const {id, status, drawRevision, championTeamId} = after;
  const playersOf = async (teamIds: string[]): Promise<string[]> =>
    (await selectMembers(tx, id, teamIds)).map(({userId}) => userId);

  if (drawRevision && !before.drawRevision) {
    const teamIds = acceptedOf(after).map(({teamId}) => teamId);
    await grantBadges(tx, await playersOf(teamIds), 'team-drawn');
  }
  if (championTeamId && championTeamId !== before.championTeamId) {
    await grantBadges(tx, await playersOf([championTeamId]), 'tournament-won');
  }
  if (status === 'finished' && before.status !== status) {
    const {organiserId} = await selectOrganiser(tx, id);
    await grantBadges(tx, [organiserId], 'tournament-finished');
  }
}
