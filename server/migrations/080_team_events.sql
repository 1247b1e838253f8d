alter table events
  add members_only boolean not null default false,
  -- The later weeks of a series name its first event, which is week 0.
  add first_event_id uuid references events,
  add week integer not null default 0,
  -- A later week's card enters its team's chat when that week draws near.
  add card_pending boolean not null default false;
create index events_series on events (first_event_id, week) where first_event_id is not null;
create index events_to_post on events (starts_at) where card_pending;

drop index events_host_team;
create index events_host_team on events (host_team_id, starts_at, id)
  where host_team_id is not null;

-- Makes a message the card of this event.
alter table messages add event_id uuid references events on delete set null;
create index messages_event on messages (event_id) where event_id is not null;
