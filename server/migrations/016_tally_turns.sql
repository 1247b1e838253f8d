-- A move, or a change to many events, locks several squares in no set order, so
-- such changes take turns. A new event locks one square, and needs no turn.
create or replace function tally_events() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    perform add_to_map(array(select id from inserted));
    return null;
  end if;
  perform pg_advisory_xact_lock(hashtext('map_tallies'));
  if old.state = 'open' then
    perform take_off_map(old);
  end if;
  if new.state = 'open' then
    perform add_to_map(array[new.id]);
  end if;
  return null;
end $$;
