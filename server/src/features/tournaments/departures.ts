// What a block or a deleted account does to tournaments.
import {entrantsOf} from '@hitoase/contract/tournamentState';
import type {Transaction} from '../../platform/database/database';
import {lockUnfinishedOf, selectOwnedTeamIds} from './departures.queries';
import {reviseEach, reviseTournamentsOf} from './revise';
import {cancel} from './transitions/details';
import {withoutTeam} from './transitions/entries';
import {withdraw} from './transitions/withdrawals';

export const cancelUnfinished = async (
  tx: Transaction,
  organiserId: string,
): Promise<void> =>
  reviseEach(tx, await lockUnfinishedOf(tx, organiserId), cancel);

/** A declined entry is kept, so that blocking and unblocking is no way to enter again. */
export async function dropUndrawnEntries(
  tx: Transaction,
  ownerId: string,
  organiserId: string,
): Promise<void> {
  const ids = await lockUnfinishedOf(tx, organiserId);
  const owned = await selectOwnedTeamIds(tx, ownerId);
  await reviseEach(tx, owned.length > 0 ? ids : [], state =>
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
