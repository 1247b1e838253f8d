-- One decision may make several entries. The later ones name the first.
alter table audit_log add first_entry_id uuid references audit_log;
create index audit_log_first_entry on audit_log (first_entry_id) where first_entry_id is not null;

-- The last mail that moderators got about it: 1 new, 2 due soon, 3 overdue.
alter table reports add mailed_stage smallint not null default 0;
update reports set mailed_stage = 2 where reminded and status = 'open';
alter table reports drop reminded;
alter table images add mailed_stage smallint not null default 0;
update images set mailed_stage = 2 where reminded and status = 'pending';
alter table images drop reminded;

create table reminder_stages (stage smallint primary key, mailed_at timestamptz(3) not null);
insert into reminder_stages select generate_series(1, 3), 'epoch';
