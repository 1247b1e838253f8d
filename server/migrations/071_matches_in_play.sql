create index matches_in_play on matches ((live ->> 'scoredAt'))
where (live -> 'version')::integer = version;
