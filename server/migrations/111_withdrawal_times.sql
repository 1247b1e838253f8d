alter table team_entries add withdrawn_at timestamptz;
