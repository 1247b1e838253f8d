import type {Transaction} from '../../platform/database/database';
import type {Measure} from '../badges/measures.queries';
import {grantBadges} from '../badges/service';
import {selectOrganiserIds, selectPlayers, type Lineup} from './queries';
import type {Step} from './rules/changes';
import {acceptedOf} from './rules/entries';

async function grantToPlayers(
  tx: Transaction,
  lineups: Lineup[],
  deed: Measure,
): Promise<void> {
  if (lineups.length > 0) {
    const playersOf = await selectPlayers(tx, lineups);
    await grantBadges(tx, lineups.flatMap(playersOf), deed);
  }
}

/** Only the draw and the finish cost a query; other results cost none. */
export async function grantTournamentBadges(
  tx: Transaction,
  steps: Step[],
): Promise<void> {
  const drawn = steps.flatMap(({before, after}) =>
    after.drawRevision && !before.drawRevision
      ? {id: after.id, teamIds: acceptedOf(after).map(({teamId}) => teamId)}
      : [],
  );
  const champions = steps.flatMap(({before, after: {id, championTeamId}}) =>
    championTeamId && championTeamId !== before.championTeamId
      ? {id, teamIds: [championTeamId]}
      : [],
  );
  const finishedIds = steps.flatMap(({before, after: {id, status}}) =>
    status === 'finished' && before.status !== status ? id : [],
  );
  await grantToPlayers(tx, drawn, 'team-drawn');
  await grantToPlayers(tx, champions, 'tournament-won');
  if (finishedIds.length > 0) {
    const organiserIds = await selectOrganiserIds(tx, finishedIds);
    await grantBadges(tx, organiserIds, 'tournament-finished');
  }
}
