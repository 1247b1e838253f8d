import type {Language} from '@hitoase/contract/languages';
import sql from 'sql-template-tag';
import type {Changed, Profile} from '../features/console/enforcer';
import type {Transaction} from '../platform/database/database';

interface NamedProfile extends Changed {
  name: string;
  /** A drawn tournament keeps the name that the team had then. */
  entryNames: string[];
  /** The language of the user or the team's owner. Null for a deleted team. */
  language: Language | null;
}

export const lockNamed = (
  tx: Transaction,
  {type, id}: Profile,
): Promise<NamedProfile | undefined> =>
  tx.first(
    type === 'user'
      ? sql`select id as author_id, nickname as name, language,
            array[]::text[] as entry_names
          from users where id = ${id} for no key update`
      : sql`select owner_id as author_id, name,
            (select language from users where id = owner_id),
            array(select name from team_entries where team_id = teams.id) as entry_names
          from teams where id = ${id} for no key update`,
  );

export const updateName = (
  tx: Transaction,
  {type, id}: Profile,
  name: string,
): Promise<number> =>
  tx.run(
    type === 'user'
      ? sql`update users set nickname = ${name} where id = ${id}`
      : sql`update teams set name = ${name} where id = ${id}`,
  );

/** Returns the ids of the users whose notifications were deleted. */
export const deleteNotificationsNaming = (
  tx: Transaction,
  {type, id}: Profile,
  names: string[],
): Promise<string[]> =>
  tx.column(sql`
    delete from notifications
    where ${
      type === 'user'
        ? sql`from_user_id = ${id}`
        : sql`(subject->>'teamId' = ${id} or subject->>'tournamentId' in (
            select tournament_id::text from team_entries where team_id = ${id}))`
    }
      and exists (select from jsonb_each_text(words), unnest(${names}::text[]) name
        where value = name or key = 'scoreline' and strpos(value, name) > 0)
    returning user_id`);
