// What a block, or a deleted team or account, does to tournaments.
import {entrantsOf} from '@hitoase/contract/tournamentState';
import type {Transaction} from '../../platform/database/database';
import {notifyAll} from '../notifications/service';
import {
  lockUnfinishedOf,
  selectOwnedTeamIds,
  selectUndrawnEntered,
} from './departures.queries';
import {reviseEach, reviseTournamentsOf} from './revise';
import {cancel} from './transitions/details';
import {withoutTeam} from './transitions/entries';
import {withdraw} from './transitions/withdrawals';

export const cancelUnfinished = async (
  tx: Transaction,
  organiserId: string,
): Promise<void> =>
  reviseEach(tx, await lockUnfinishedOf(tx, organiserId), cancel);

/**
 * Call it before the entries are dropped. It names no team, so that a block reads
 * like a deleted team or account.
 */
export async function notifyOrganisersOfLeavers(
  tx: Transaction,
  teamIds: string[],
  organiserId?: string,
): Promise<void> {
  const entered = await selectUndrawnEntered(tx, teamIds, organiserId);
  await notifyAll(
    tx,
    entered.map(({id, name, hostId}) => ({
      kind: 'team-withdrew',
      subject: {tournamentId: id},
      words: {context: 'gone', name},
      userIds: [hostId],
    })),
  );
}

/** A declined entry is kept, so that blocking and unblocking is no way to enter again. */
export async function dropUndrawnEntries(
  tx: Transaction,
  ownerId: string,
  organiserId: string,
  {notifyOrganiser}: {notifyOrganiser: boolean},
): Promise<void> {
  const ids = await lockUnfinishedOf(tx, organiserId);
  const owned = await selectOwnedTeamIds(tx, ownerId);
  if (ids.length === 0 || owned.length === 0) {
    return;
  }
  if (notifyOrganiser) {
    await notifyOrganisersOfLeavers(tx, owned, organiserId);
  }
  await reviseEach(tx, ids, state =>
    state.status === 'entry'
      ? state.entries
          .filter(({status}) => status !== 'rejected')
          .map(({teamId}) => teamId)
          .filter(teamId => owned.includes(teamId))
          .reduce(withoutTeam, state)
      : state,
  );
}

/** Their results stay, and their remaining matches go to their opponents. */
export const forfeitRunning = (
  tx: Transaction,
  teamIds: string[],
): Promise<void> =>
  reviseTournamentsOf(tx, teamIds, state =>
    state.status === 'running'
      ? entrantsOf(state)
          .filter(({teamId}) => teamIds.includes(teamId))
          .reduce((next, entry) => withdraw(next, entry, tx.now), state)
      : state,
  );
