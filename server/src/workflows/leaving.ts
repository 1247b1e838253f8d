import {leavingRoutes} from '@hitoase/contract/leaving';
import {confirmPassword} from '../features/accounts/ownPassword';
import {callOffFutureEvents, freeFuturePlaces} from '../features/events/future';
import {pruneImages} from '../features/images/service';
import {endAllSessions} from '../features/sessions/service';
import {dropMembers, handTeamTo} from '../features/teams/members';
import {lockTeam} from '../features/teams/queries';
import {
  cancelUnfinished,
  forfeitRunning,
} from '../features/tournaments/departures';
import {refreshEveryone} from '../features/visibility/changes';
import type {Transaction} from '../platform/database/database';
import {onlyPage} from '../platform/database/pages';
import type {Platform} from '../platform/platform';
import * as queries from './leaving.queries';
import {deleteTeam} from './teams';

async function leaveTeams(tx: Transaction, userId: string): Promise<void> {
  for (const id of await queries.lockTeamsOf(tx, userId)) {
    const team = await lockTeam(tx, id);
    if (team.ownerId === userId) {
      const heir = await queries.findHeir(tx, id);
      if (!heir) {
        await forfeitRunning(tx, id);
        await deleteTeam(tx, team);
        continue;
      }
      await handTeamTo(tx, team, heir.id);
    }
    await dropMembers(tx, team, [userId]);
  }
}

async function deleteAccount(tx: Transaction, userId: string): Promise<void> {
  await queries.lockLeaver(tx, userId);
  await endAllSessions(tx, userId);
  // Cancelled first, so that nobody is promoted or given a walkover in them.
  await cancelUnfinished(tx, userId);
  await callOffFutureEvents(tx, userId);
  await freeFuturePlaces(tx, userId);
  await leaveTeams(tx, userId);
  await queries.eraseUser(tx, userId);
  await refreshEveryone(tx, userId);
}

export function mountLeaving({context, api}: Platform): void {
  const {db, clock} = context;

  api.serve(leavingRoutes.preview, async ({viewer}) =>
    onlyPage(await queries.selectConsequences(db, viewer.id, clock.now())),
  );
  api.serve(leavingRoutes.deleteAccount, async ({viewer, input}) => {
    await confirmPassword(context, viewer.id, input.password, 'password');
    await db.transaction(tx => deleteAccount(tx, viewer.id));
    await pruneImages(context);
  });
}
