import {badgeCodes, type Badge, type BadgeCode} from '@hitoase/contract/badges';
import sql, {join} from 'sql-template-tag';
import {equalsAny} from '../../platform/database/ids';
import type {Queryable, Transaction} from '../../platform/database/database';
import {progressIn, type Metric} from './metrics.queries';

export interface Grant {
  userId: string;
  code: BadgeCode;
}

/** Stores the badges of these metrics that are due, and returns the new ones. */
export async function insertDueBadges(
  tx: Transaction,
  userIds: string[],
  metrics: Metric[],
): Promise<Grant[]> {
  const earners = sql`u.id ${equalsAny(userIds)}`;
  // Without the lock, a user's ninth and tenth joins could race and both count nine.
  await tx.run(sql`
    select from users u where ${earners} order by u.id for no key update`);
  return tx.all(sql`
    insert into user_badges (user_id, badge_code, earned_at)
    select u.id, type.code, ${tx.now} from users u, badge_types type
    where ${earners} and type.metric in (${join(metrics)}) and case
      when type.code = any(array(
        select badge_code from user_badges where user_id = u.id)) then false
      else ${progressIn(metrics)} >= type.goal
    end
    returning user_id, badge_code as code`);
}

/** Returns the ids of the users who had the badge. */
export const deleteBadge = (
  tx: Transaction,
  userIds: string[],
  code: BadgeCode,
): Promise<string[]> =>
  tx.column(sql`
    delete from user_badges
    where badge_code = ${code} and user_id ${equalsAny(userIds)}
    returning user_id`);

export const takePioneerPlace = (tx: Transaction): Promise<number> =>
  tx.run(sql`
    update pioneer_places set remaining = remaining - 1 where remaining > 0`);

export const selectBadges = (
  db: Queryable,
  userId: string,
): Promise<Array<Omit<Badge, 'name' | 'condition'>>> =>
  db.all(sql`
    select type.code, type.goal, mine.earned_at, mine.seen is false as is_new,
      case when mine.earned_at is null then least(${progressIn()}, type.goal)
        else type.goal end as progress
    from users u cross join badge_types type
      left join user_badges mine
        on mine.user_id = u.id and mine.badge_code = type.code
    where u.id = ${userId}
    order by array_position(${badgeCodes}::text[], type.code)`);

export const updateSeen = (
  db: Queryable,
  {userId, code}: Grant,
): Promise<number> =>
  db.run(sql`
    update user_badges set seen = true
    where user_id = ${userId} and badge_code = ${code}`);
