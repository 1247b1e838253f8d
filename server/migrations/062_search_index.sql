-- Japanese has no spaces and many words of two characters, which are too short
-- for pg_trgm. So searches look up each pair of neighbouring characters.
create function character_pairs(text) returns text[] language sql immutable parallel safe
return array(
  select first || second
  from unnest(string_to_array($1, null), string_to_array(substr($1, 2), null)) pair (first, second)
  where first <> ' ' and second <> ' ');

create index events_by_text on events using gin (character_pairs(search_text))
  where state = 'open';
