-- The host's ticks at the door.
alter table entries
  add came boolean not null default false,
  add paid boolean not null default false;
