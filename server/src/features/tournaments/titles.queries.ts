import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database/database';

/** Gives a tournament's title to these players, and returns who is left with none. */
export async function replaceTitles(
  tx: Transaction,
  tournamentId: string,
  userIds: string[],
): Promise<string[]> {
  const formerIds = await tx.column<string>(sql`
    delete from titles where tournament_id = ${tournamentId} returning user_id`);
  await tx.run(sql`
    insert into titles (user_id, tournament_id)
    select unnest(${userIds}::uuid[]), ${tournamentId}`);
  return tx.column(sql`
    select former.id from unnest(${formerIds}::uuid[]) former (id)
    where not exists (select from titles where user_id = former.id)`);
}
