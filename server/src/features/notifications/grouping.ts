import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {Transaction} from '../../platform/database/database';
import * as queries from './grouping.queries';
import type {NewNotification} from './queries';
import {notificationsRead} from './reading';
import {notify} from './service';

const QUIET_MINUTES = 10;

interface GroupedNotification extends Omit<NewNotification, 'onceKey'> {
  groupKey: string;
  /** The person or team that it tells of. Each counts once in a group. */
  memberId: string;
  /** The start of the event that it tells of. A group may span a series' weeks. */
  date?: string;
}

/**
 * Merges a notification into the user's unread one of the same kind and key,
 * which alerts at most once in ten minutes. Needs its subject locked.
 */
export async function notifyGrouped(
  tx: Transaction,
  userId: string,
  {groupKey, memberId, date, ...incoming}: GroupedNotification,
): Promise<void> {
  const last = await queries.lockGroup(tx, userId, incoming.kind, groupKey);
  const isRecent =
    last && differenceInMinutes(tx.now, last.alertedAt) < QUIET_MINUTES;
  // Someone who keeps joining and leaving stays in one group, even after it was read.
  const isRepeat = isRecent && last.memberIds.includes(memberId);
  const group = last && (!last.read || isRepeat) ? last : undefined;

  const memberIds = [...new Set(group?.memberIds).add(memberId)];
  const alertedAt = group && isRecent ? group.alertedAt : tx.now;
  const context = memberIds.length > 1 ? 'several' : undefined;
  const grouped = {
    ...incoming,
    onceKey: groupKey,
    words: {
      ...incoming.words,
      context,
      total: memberIds.length,
      memberIds,
      dates: date ? [...new Set(group?.dates).add(date)].sort() : undefined,
      alertedAt,
    },
  };
  // A group about several people names none of them, so blocking one doesn't hide it.
  const notification =
    group && group.fromUserId !== incoming.fromUserId
      ? {
          ...grouped,
          fromUserId: null,
          words: {...grouped.words, nickname: undefined},
        }
      : grouped;

  if (group && isRecent) {
    await queries.updateGroup(tx, group.id, notification);
    await notificationsRead.publish(tx, {id: userId});
    return;
  }
  if (group) {
    await queries.deleteGroup(tx, group.id);
  } else if (last) {
    await queries.closeGroup(tx, last.id);
  }
  await notify(tx, [userId], notification);
}

/** An organiser who has decided all the entries in a notification needn't read it. */
export async function closeEntryNotifications(
  tx: Transaction,
  tournamentId: string,
  pendingTeamIds: string[],
): Promise<void> {
  const [id] = await queries.updateDecidedRead(
    tx,
    tournamentId,
    pendingTeamIds,
  );
  if (id) {
    await notificationsRead.publish(tx, {id});
  }
}
