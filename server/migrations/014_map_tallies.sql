-- The open events in each square of the map, so that a wide view doesn't read
-- them all. Each counts under its sport and under 'any'. Triggers keep it exact.
create table map_tallies (
  sport text, side float8, y integer, x integer, region text, for_teams boolean,
  count integer not null,
  lat_sum float8 not null,
  lng_sum float8 not null,
  code_sum bigint not null,
  -- The smallest area that holds them.
  west float8, south float8, east float8, north float8,
  primary key (sport, side, y, x, region, for_teams)
);

-- These find the events in a tally that the map leaves out.
create index events_hidden on events (id) where hidden and state = 'open';
create index events_overrunning on events (ends_at) where for_teams and state = 'open';

-- Events are all of one sport when the mean of their codes is its code.
create function sport_code(sport text) returns bigint language sql immutable
return ('x' || left(md5(sport), 8))::bit(32)::bigint;

-- Each side, in degrees, is half of the one before.
create function map_squares(lat float8, lng float8)
returns table (side float8, y integer, x integer) language sql immutable as $$
  select side, floor(lat / side)::integer, floor(lng / side)::integer
  from (values (1::float8), (0.5), (0.25), (0.125), (0.0625), (0.03125)) sides (side)
$$;

create function add_to_map(event_ids uuid[]) returns void language plpgsql as $$
begin
  insert into map_tallies as t
  select tallied, side, y, x, region, for_teams, sum(count), sum(lat_sum), sum(lng_sum),
    sum(code_sum), min(west), min(south), max(east), max(north)
  from (
    select sport, region, for_teams, count(*)::integer, sum(lat) as lat_sum,
      sum(lng) as lng_sum, count(*) * sport_code(sport) as code_sum,
      min(lng) as west, min(lat) as south, max(lng) as east, max(lat) as north
    from events where id = any(event_ids) and state = 'open'
    group by 1, 2, 3, floor(lat / 0.03125), floor(lng / 0.03125)
  ) smallest, map_squares(south, west), lateral (values ('any'), (sport)) sports (tallied)
  group by 1, 2, 3, 4, 5, 6
  -- Every change locks the widest tally first, so two can't wait for each other.
  order by side desc, tallied <> 'any', y, x, region, for_teams
  on conflict on constraint map_tallies_pkey do update
  set count = t.count + excluded.count, code_sum = t.code_sum + excluded.code_sum,
    lat_sum = t.lat_sum + excluded.lat_sum, lng_sum = t.lng_sum + excluded.lng_sum,
    west = least(t.west, excluded.west), south = least(t.south, excluded.south),
    east = greatest(t.east, excluded.east), north = greatest(t.north, excluded.north);
end $$;

create function take_off_map(gone events) returns void language plpgsql as $$
declare
  tally record;
begin
  perform from map_tallies where (sport, side, y, x, region, for_teams)
    = ('any', 1, floor(gone.lat)::integer, floor(gone.lng)::integer, gone.region, gone.for_teams)
  for update;
  for tally in
    with lessened as (
      update map_tallies t
      set count = count - 1, code_sum = code_sum - sport_code(gone.sport),
        lat_sum = lat_sum - gone.lat, lng_sum = lng_sum - gone.lng
      from map_squares(gone.lat, gone.lng) s
      where sport in ('any', gone.sport) and (t.side, t.y, t.x, region, for_teams)
        = (s.side, s.y, s.x, gone.region, gone.for_teams)
      returning t.ctid, t.*)
    select *, side = min(side) over () as smallest from lessened order by side
  loop
    if tally.count = 0 then
      delete from map_tallies where ctid = tally.ctid;
    elsif gone.lat in (tally.south, tally.north) or gone.lng in (tally.west, tally.east) then
      -- The smallest square's area comes from its events, another's from its quarters.
      update map_tallies set (west, south, east, north) = (
        select min(west), min(south), max(east), max(north) from (
          select sport, region, for_teams, west, south, east, north from map_tallies
          where sport = tally.sport and side = tally.side / 2
            and y in (2 * tally.y, 2 * tally.y + 1) and x in (2 * tally.x, 2 * tally.x + 1)
          union all
          select sport, region, for_teams, lng, lat, lng, lat from events
          where tally.smallest and state = 'open'
            and lat between tally.south and tally.north and lng between tally.west and tally.east
          -- Keeps the search on the index of places.
          offset 0
        ) part
        where tally.sport in ('any', sport) and (region, for_teams) = (gone.region, gone.for_teams))
      where ctid = tally.ctid;
    end if;
  end loop;
end $$;

create function tally_events() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    perform add_to_map(array(select id from inserted));
    return null;
  end if;
  -- A move, or a change to many events, locks several squares in no set order, so
  -- such changes take turns. A new event locks one square, and needs no turn.
  perform pg_advisory_xact_lock(hashtext('map_tallies'));
  if old.state = 'open' then
    perform take_off_map(old);
  end if;
  if new.state = 'open' then
    perform add_to_map(array[new.id]);
  end if;
  return null;
end $$;

create trigger tally_inserted after insert on events
  referencing new table as inserted execute function tally_events();

create trigger tally_updated after update on events for each row
  when ((old.state, old.lat, old.lng, old.region, old.sport, old.for_teams)
    <> (new.state, new.lat, new.lng, new.region, new.sport, new.for_teams))
  execute function tally_events();

create trigger tally_deleted after delete on events
  for each row execute function tally_events();

select add_to_map(array(select id from events where state = 'open'));
