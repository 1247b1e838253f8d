import {
  squareSize,
  type Area,
  type EventSearch,
  type MapSpot,
} from '@hitoase/contract/discovery';
import {sports} from '@hitoase/contract/sports';
import sql, {join, type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import {mayBeUnseen, seesEvent} from '../visibility/queries';
import {restOfDay, type Period} from './periods';
import {byChips, inArea, matches, startRanges, touches} from './queries';

type MapSearch = EventSearch & {area: Area};

/** The sides of the squares in `map_tallies`, in degrees. */
const TALLIED = {smallest: 2 ** -5, largest: 1};

const countedSquares = (
  shown: Sql,
  side: number,
  events = sql`events`,
): Sql => sql`
  select count(*), sum(e.lat) as lat_sum, sum(e.lng) as lng_sum,
    min(e.lng) as west, min(e.lat) as south, max(e.lng) as east, max(e.lat) as north,
    case when min(e.sport collate "C") = max(e.sport collate "C")
      then min(e.sport collate "C") end as sport
  from ${events} e where ${shown}
  group by floor(e.lat / ${side}), floor(e.lng / ${side})`;

function daySquares(
  viewerId: string,
  {area, ...chips}: MapSearch,
  day: Period,
): Sql {
  // The offset keeps PostgreSQL off the index of places, which holds every day.
  const parts = startRanges(chips, day).map(
    range => sql`(
      select * from events e where ${range} and ${matches(chips)} and ${touches(day)}
      offset 0)`,
  );
  return countedSquares(
    sql`${inArea(area)} and ${seesEvent(viewerId)}`,
    squareSize(area),
    sql`(${join(parts, ' union all ')})`,
  );
}

/** The tallied events that this viewer might not be shown. Each part has an index. */
function doubtfulEvents(viewerId: string, now: Date): Sql {
  // Most events have ended, but few open ones. PostgreSQL expects few in an unknown range.
  const ended = sql`ends_at between '-infinity' and (select ${now}::timestamptz)`;
  return sql`
    select * from events e where state = 'open' and (${mayBeUnseen(viewerId)}
      or tournament_id is null and ${ended} or for_teams and ${ended})`;
}

/**
 * The tallies, less the few events in them that are not shown. A square is
 * counted afresh if one of those lies on its edge, or if it reaches out of view.
 */
function talliedSquares(
  shown: Sql,
  side: number,
  search: MapSearch,
  doubtful: Sql,
): Sql {
  const [west, south, east, north] = search.area;
  const step = Math.min(side, TALLIED.largest);
  const inView = (y: Sql, x: Sql): Sql => sql`
    ${y} between ${Math.floor(south / step)} and ${Math.floor(north / step)}
    and ${x} between ${Math.floor(west / step)} and ${Math.floor(east / step)}
    ${byChips(search)}`;
  const inSquare = sql`e.lat between square.south and square.north
    and e.lng between square.west and square.east`;
  return sql`
    with part as (
      select count, lat_sum, lng_sum, code_sum, west, south, east, north
      from map_tallies e
      where sport = ${search.sport ?? 'any'} and side = ${step}
        and ${inView(sql`y`, sql`x`)}
      union all
      select -1, -lat, -lng, -sport_code(sport), lng, lat, lng, lat
      from (${doubtful} offset 0) e
      where (${shown}) is not true
        and ${inView(sql`floor(lat / ${step})`, sql`floor(lng / ${step})`)}
    ), square as (
      select sum(count) as count, sum(lat_sum) as lat_sum, sum(lng_sum) as lng_sum,
        sum(code_sum) / sum(count) as mean_code,
        min(west) as west, min(south) as south, max(east) as east, max(north) as north,
        case when min(west) < ${west} or min(west) = min(west) filter (where count < 0)
          or min(south) < ${south} or min(south) = min(south) filter (where count < 0)
          or max(east) > ${east} or max(east) = max(east) filter (where count < 0)
          or max(north) > ${north} or max(north) = max(north) filter (where count < 0)
        then 'events' else 'tallies' end as source
      from part group by floor(south / ${side}), floor(west / ${side})
      having sum(count) > 0)
    select count, lat_sum, lng_sum, west, south, east, north, sport
    from square left join (
      select sport, sport_code(sport) from unnest(${sports}::text[]) sport offset 0
    ) codes on sport_code = mean_code
    where source <> 'events'
    union all
    select counted.* from square,
      lateral (${countedSquares(sql`${inSquare} and ${shown}`, side)}) counted
    where source = 'events'`;
}

export function selectSpots(
  db: Queryable,
  viewerId: string,
  search: MapSearch,
  now: Date,
): Promise<MapSpot[]> {
  const side = squareSize(search.area);
  const period = restOfDay(search.date, now);
  const shown = sql`${matches(search)} and ${touches(period)} and ${seesEvent(viewerId)}`;
  const squares = search.date
    ? daySquares(viewerId, search, period)
    : side < TALLIED.smallest
      ? countedSquares(shown, side)
      : talliedSquares(shown, side, search, doubtfulEvents(viewerId, now));
  return db.all(sql`
    select count,
      round(lat_sum / count * 1e6) / 1e6 as lat,
      round(lng_sum / count * 1e6) / 1e6 as lng,
      sport, json_build_array(west, south, east, north) as area
    from (${squares}) spot order by 1 desc, 2, 3`);
}
