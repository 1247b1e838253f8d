import {randomBytes} from 'node:crypto';
import {LINK_PATH} from '@hitoase/contract/links';
import {
  SCOREKEEPERS_MAX,
  type LinkedTournament,
  type Scorekeepers,
} from '@hitoase/contract/scorekeepers';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {onlyPage} from '../../platform/database/pages';
import {defineTopic} from '../../platform/realtime/topics';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {notify} from '../notifications/service';
import {lockAsOrganiser} from '../tournaments/service';
import * as queries from './queries';

export const scorekeepersChanged = defineTopic<{id: string; userIds: string[]}>(
  'scorekeepers-changed',
);

const urlOf = ({site}: Context, token: string): string =>
  `${site.publicUrl}${LINK_PATH}scorekeeper-invites/${token}`;

const deadLink = (): Refusal =>
  new Refusal('not-found', {context: 'scorekeeper-link'});

export async function listScorekeepers(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<Scorekeepers> {
  const {db} = context;
  const {token, organiserId} = await queries.selectLink(db, viewer.id, id);
  if (organiserId !== viewer.id) {
    throw new Refusal('organiser-only');
  }
  return {
    ...onlyPage(await queries.selectScorekeepers(db, viewer, id)),
    url: token && urlOf(context, token),
  };
}

export const openLink = (
  context: Context,
  organiserId: string,
  id: string,
): Promise<{token: string; url: string}> =>
  context.db.transaction(async tx => {
    await lockAsOrganiser(tx, organiserId, id);
    const fresh = randomBytes(16).toString('base64url');
    const {token} = await queries.ensureToken(tx, id, fresh);
    return {token, url: urlOf(context, token)};
  });

export async function revokeLink(
  tx: Transaction,
  organiserId: string,
  id: string,
): Promise<void> {
  await lockAsOrganiser(tx, organiserId, id);
  await queries.clearToken(tx, id);
}

export async function previewLink(
  {db}: Context,
  viewer: Viewer,
  token: string,
): Promise<LinkedTournament> {
  const tournament = await queries.findLinkedTournament(db, viewer, token);
  if (!tournament) {
    throw deadLink();
  }
  return tournament;
}

export async function joinByLink(
  tx: Transaction,
  userId: string,
  token: string,
): Promise<{tournamentId: string}> {
  const tournament = await queries.lockByToken(tx, userId, token);
  if (!tournament) {
    throw deadLink();
  }
  const {id, name, organiserId} = tournament;
  const added =
    userId !== organiserId && (await queries.insertScorekeeper(tx, id, userId));
  if (added) {
    if (added.others >= SCOREKEEPERS_MAX) {
      throw new Refusal('too-many-scorekeepers');
    }
    await scorekeepersChanged.publish(tx, {
      id,
      userIds: [organiserId, userId],
    });
    await notify(tx, [organiserId], {
      kind: 'scorekeeper-joined',
      subject: {tournamentId: id},
      words: {name},
    });
  }
  return {tournamentId: id};
}

export async function removeScorekeeper(
  tx: Transaction,
  organiserId: string,
  {id, userId}: {id: string; userId: string},
): Promise<void> {
  await lockAsOrganiser(tx, organiserId, id);
  if (await queries.deleteScorekeeper(tx, id, userId)) {
    // They still have the link, which would let them straight back in.
    await queries.clearToken(tx, id);
    await scorekeepersChanged.publish(tx, {
      id,
      userIds: [organiserId, userId],
    });
  }
}
