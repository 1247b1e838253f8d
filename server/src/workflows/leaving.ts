import {leavingRoutes} from '@hitoase/contract/leaving';
import {confirmPassword} from '../features/accounts/ownPassword';
import {notifyHostsOfLeaver} from '../features/events/entries';
import {cancelFutureEvents, freeFuturePlaces} from '../features/events/future';
import {pruneImages} from '../features/images/service';
import {endAllSessions} from '../features/sessions/service';
import {dropMembers, handOver} from '../features/teams/members';
import {
  cancelUnfinished,
  forfeitRunning,
} from '../features/tournaments/departures';
import {refreshHolders} from '../features/visibility/changes';
import {idsOf} from '../platform/database/ids';
import type {Transaction} from '../platform/database/database';
import {onlyPage} from '../platform/database/pages';
import type {Platform} from '../platform/platform';
import {serveDeletionPage} from './deletionPage';
import * as queries from './leaving.queries';
import {deleteTeams} from './teams';

async function leaveTeams(tx: Transaction, userId: string): Promise<void> {
  const teams = await queries.lockTeamsOf(tx, userId);
  const owned = teams.filter(({ownerId}) => ownerId === userId);
  const closing = owned.filter(({heirId}) => !heirId);
  await handOver(
    tx,
    owned.flatMap(({heirId, ...team}) => (heirId ? {...team, heirId} : [])),
  );
  await dropMembers(
    tx,
    teams.filter(team => !closing.includes(team)),
    [userId],
  );
  if (closing.length > 0) {
    await forfeitRunning(tx, idsOf(closing));
    await deleteTeams(tx, closing);
  }
}

async function deleteAccount(tx: Transaction, userId: string): Promise<void> {
  await queries.lockLeaver(tx, userId);
  await endAllSessions(tx, userId);
  // Cancelled first, so that nobody is promoted or given a walkover in them.
  await cancelUnfinished(tx, userId);
  await cancelFutureEvents(tx, userId);
  await notifyHostsOfLeaver(tx, await freeFuturePlaces(tx, userId));
  await leaveTeams(tx, userId);
  await refreshHolders(tx, userId);
  await queries.eraseUser(tx, userId);
}

export function mountLeaving(platform: Platform): void {
  const {context, api} = platform;
  const {db, clock} = context;

  async function erase(userId: string): Promise<void> {
    await db.transaction(tx => deleteAccount(tx, userId));
    await pruneImages(context);
  }

  api.serve(leavingRoutes.preview, async ({viewer}) =>
    onlyPage(await queries.selectConsequences(db, viewer.id, clock.now())),
  );
  api.serve(leavingRoutes.deleteAccount, async ({viewer, input}) => {
    await confirmPassword(context, viewer.id, input.password, 'password');
    await erase(viewer.id);
  });
  serveDeletionPage(platform, erase);
}
