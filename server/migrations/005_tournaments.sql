-- Name, organiser, time, venue and size are stored once, on the linked event.
create table tournaments (
  id uuid primary key default gen_random_uuid(),
  format text not null check (format in ('knockout', 'league')),
  status text not null default 'entry'
    check (status in ('entry', 'running', 'finished', 'cancelled')),
  revision integer not null default 0
);
