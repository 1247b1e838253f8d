create table imported_venues (
  id uuid primary key default gen_random_uuid(),
  region text not null,
  -- The name and the address in search form, so that respelling them adds no venue.
  key text collate "C" not null,
  name text not null,
  -- Without the prefecture.
  address text not null,
  lat double precision not null,
  lng double precision not null,
  credit text not null,
  unique (region, key)
);
create index imported_venues_credit on imported_venues (credit);
