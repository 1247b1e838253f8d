-- The event from which a direct chat began.
alter table conversations add event_id uuid references events on delete set null;
create index conversations_event on conversations (event_id) where event_id is not null;
