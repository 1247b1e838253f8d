import type {Language} from '@hitoase/contract/languages';
import sql, {type Sql} from 'sql-template-tag';
import type {Changed, Profile} from '../features/console/enforcer';
import type {NamedTeam} from '../features/tournaments/transitions/entries';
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

interface Organised extends Changed {
  tournamentId: string;
  title: string;
  language: Language | null;
}

export const lockTournamentOf = (
  tx: Transaction,
  eventId: string,
): Promise<Organised | undefined> =>
  tx.first(sql`
    select e.tournament_id, e.title, e.host_id as author_id,
      (select language from users where id = e.host_id)
    from events e join tournaments t on t.id = e.tournament_id
    where e.id = ${eventId} for no key update of t`);

export const selectGuests = (
  tx: Transaction,
  tournamentId: string,
  names: string[],
): Promise<NamedTeam[]> =>
  tx.all(sql`
    select team_id as id, name from team_entries
    where tournament_id = ${tournamentId} and guest and name = any(${names})`);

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

const notificationsAbout = {
  user: id => sql`from_user_id = ${id}`,
  team: id => sql`(subject->>'teamId' = ${id} or subject->>'tournamentId' in (
    select tournament_id::text from team_entries where team_id = ${id}))`,
  event: id => sql`subject->>'tournamentId' = (
    select tournament_id::text from events where id = ${id})`,
} satisfies Record<string, (id: string) => Sql>;

/** Returns the ids of the users whose notifications were deleted. */
export const deleteNotificationsNaming = (
  tx: Transaction,
  {type, id}: Profile,
  names: string[],
): Promise<string[]> =>
  tx.column(sql`
    delete from notifications
    where ${notificationsAbout[type](id)}
      and exists (select from jsonb_each_text(words), unnest(${names}::text[]) name
        where value = name or key = 'scoreline' and strpos(value, name) > 0)
    returning user_id`);
