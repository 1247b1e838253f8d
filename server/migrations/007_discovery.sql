create index events_upcoming on events (starts_at, id) where state = 'open';
