import type {EventSummary} from '@hitoase/contract/events';
import type {Favourite} from '@hitoase/contract/favourites';
import sql, {empty} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import {seesEvent} from '../visibility/queries';

type AlertedEvent = Pick<
  EventSummary,
  | 'id'
  | 'hostId'
  | 'tournamentId'
  | 'title'
  | 'startsAt'
  | 'region'
  | 'sport'
  | 'genderCondition'
>;

const columns = sql`id, user_id, region, sport, gender, notify`;

export const selectFavourites = (
  db: Queryable,
  userId: string,
): Promise<Favourite[]> =>
  db.all(sql`
    select ${columns} from favourites where user_id = ${userId} order by turn`);

export const selectFavourite = (
  db: Queryable,
  id: string,
): Promise<Favourite> =>
  db.one(sql`select ${columns} from favourites where id = ${id}`);

/** The user's favourites, which no other save can change until the commit. */
export async function lockFavourites(
  tx: Transaction,
  userId: string,
): Promise<Favourite[]> {
  await tx.one(sql`select from users where id = ${userId} for no key update`);
  return selectFavourites(tx, userId);
}

export const insertFavourite = (
  tx: Transaction,
  {id, userId, region, sport, gender, notify}: Favourite,
): Promise<number> =>
  tx.run(sql`
    insert into favourites (${columns})
    values (${id}, ${userId}, ${region}, ${sport}, ${gender}, ${notify})`);

export const updateFavourite = (
  tx: Transaction,
  {id, region, sport, gender, notify}: Favourite,
): Promise<Favourite> =>
  tx.one(sql`
    update favourites
    set region = ${region}, sport = ${sport}, gender = ${gender},
      notify = ${notify}
    where id = ${id} returning ${columns}`);

export const deleteFavourite = (
  db: Queryable,
  userId: string,
  id: string,
): Promise<unknown> =>
  db.one(sql`
    delete from favourites where id = ${id} and user_id = ${userId}
    returning id`);

export const findOpenEvent = (
  db: Queryable,
  id: string,
): Promise<AlertedEvent | undefined> =>
  db.first(sql`
    select id, host_id, tournament_id, title, starts_at, region, sport,
      gender_condition
    from events where id = ${id} and state = 'open' and not hidden`);

export const selectMatchingUsers = (
  db: Queryable,
  {id, hostId, region, sport, genderCondition}: AlertedEvent,
  afterUserId: string | undefined,
  limit: number,
): Promise<string[]> =>
  db.column(sql`
    select distinct user_id from favourites
    where region = ${region} and sport = ${sport} and notify
      and gender in ('any', ${genderCondition})
      and user_id is distinct from ${hostId}
      and exists (select from events e
        where e.id = ${id} and ${seesEvent(sql`favourites.user_id`)})
      ${afterUserId ? sql`and user_id > ${afterUserId}` : empty}
    order by user_id limit ${limit}`);

/** Deleted because they show the event's title to people who never entered it. */
export const deleteFavouriteAlerts = (
  tx: Transaction,
  eventId: string,
): Promise<number> =>
  tx.run(sql`
    delete from notifications
    where kind = 'favourite-match' and once_key = ${eventId}`);
