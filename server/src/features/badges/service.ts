import type {Badge, BadgeCode} from '@hitoase/contract/badges';
import type {Language} from '@hitoase/contract/languages';
import {translator} from '../../../../translations/translator';
import type {Queryable, Transaction} from '../../platform/database/database';
import {defineTopic} from '../../platform/realtime/topics';
import type {Metric} from './metrics.queries';
import * as queries from './queries';

const GRANTS_PER_MESSAGE = 100;

export const badgesGranted = defineTopic<{id: string; grants: queries.Grant[]}>(
  'badges-granted',
);

export const badgeRevoked = defineTopic<{id: string; code: BadgeCode}>(
  'badge-revoked',
);

/** Call it once the transaction has raised these metrics for these users. */
export async function grantBadges(
  tx: Transaction,
  userIds: Array<string | null>,
  ...metrics: Metric[]
): Promise<void> {
  // A host or organiser who deleted their account is null.
  const earnerIds = userIds.filter(id => id !== null);
  if (earnerIds.length === 0) {
    return;
  }
  const grants = await queries.insertDueBadges(tx, earnerIds, metrics);
  const announcements = [];
  while (grants[0]) {
    announcements.push({
      id: grants[0].userId,
      grants: grants.splice(0, GRANTS_PER_MESSAGE),
    });
  }
  await badgesGranted.publishAll(tx, announcements);
}

export async function revokeBadge(
  tx: Transaction,
  userIds: string[],
  code: BadgeCode,
): Promise<void> {
  const holderIds = await queries.deleteBadge(tx, userIds, code);
  await badgeRevoked.publishAll(
    tx,
    holderIds.map(id => ({id, code})),
  );
}

export async function grantPioneer(
  tx: Transaction,
  userId: string,
): Promise<void> {
  if (await queries.takePioneerPlace(tx)) {
    await grantBadges(tx, [userId], 'signed-up-early');
  }
}

export async function listBadges(
  db: Queryable,
  userId: string,
  language: Language,
): Promise<Badge[]> {
  const t = translator.getFixedT(language, null, 'badgeTypes');
  return (await queries.selectBadges(db, userId)).map(badge => ({
    ...badge,
    name: t(`${badge.code}.name`),
    condition: t(`${badge.code}.condition`),
  }));
}
