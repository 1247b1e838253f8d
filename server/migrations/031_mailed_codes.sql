alter table password_resets rename to mailed_codes;
alter table mailed_codes
  add purpose text not null default 'reset' check (purpose in ('reset', 'confirm', 'change')),
  drop constraint password_resets_pkey,
  add primary key (user_id, purpose);
alter table mailed_codes alter purpose drop default;
