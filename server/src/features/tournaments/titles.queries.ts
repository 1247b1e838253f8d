import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database/database';

/** Gives a tournament's title to these players. Who is left with none loses the badge. */
export async function replaceTitles(
  tx: Transaction,
  tournamentId: string,
  userIds: string[],
): Promise<void> {
  const formerIds = await tx.column<string>(sql`
    delete from titles where tournament_id = ${tournamentId} returning user_id`);
  await tx.run(sql`
    insert into titles (user_id, tournament_id)
    select unnest(${userIds}::uuid[]), ${tournamentId}`);
  await tx.run(sql`
    delete from user_badges badge
    where badge_code = 'champion' and user_id = any(${formerIds})
      and not exists (select from titles where user_id = badge.user_id)`);
}
