import type {Region} from '@hitoase/contract/regions';
import type {Place} from '@hitoase/contract/venues';
import sql from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';

export interface VenueRow extends Place {
  /** Without the prefecture. */
  address: string;
}

export type StoredVenue = VenueRow & {id: string};

export const selectImportedVenues = (
  db: Queryable,
  region: Region,
): Promise<StoredVenue[]> =>
  db.all(sql`
    select id, name, address, region, lat, lng
    from imported_venues
    where region = ${region}
    order by key`);

/** Whether each venue that it wrote is new. One that is unchanged is left out. */
export const upsertImportedVenues = (
  tx: Queryable,
  venues: Array<VenueRow & {key: string}>,
  credit: string,
): Promise<boolean[]> =>
  tx.column(sql`
    insert into imported_venues as stored (region, key, name, address, lat, lng, credit)
    select region, key, name, address, lat, lng, ${credit}
    from json_populate_recordset(null::imported_venues, ${JSON.stringify(venues)})
    on conflict (region, key) do update
    set lat = excluded.lat, lng = excluded.lng, credit = excluded.credit
    where (stored.lat, stored.lng, stored.credit) <> (excluded.lat, excluded.lng, excluded.credit)
    returning xmax = 0`);

export const selectVenueCredits = (db: Queryable): Promise<string[]> =>
  db.column(sql`select distinct credit from imported_venues order by credit`);

/** The places of a host's latest events and tournaments, the last used first. */
export const selectUsedPlaces = (
  db: Queryable,
  hostId: string,
): Promise<StoredVenue[]> =>
  db.all(sql`
    with latest as (
      select id, venue_name, region, lat, lng, created_at
      from events
      where host_id = ${hostId} and not hidden
      order by starts_at desc
      limit 200
    ), places as (
      select distinct on (venue_name, region) *
      from latest
      order by venue_name, region, created_at desc
    )
    select id, venue_name as name, '' as address, region, lat, lng
    from places
    order by created_at desc
    limit 20`);
