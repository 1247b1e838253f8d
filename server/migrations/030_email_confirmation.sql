alter table users add email_confirmed_at timestamptz(3);

-- The operator appoints a moderator by address, which vouches for it.
update users set email_confirmed_at = now() where id in (select user_id from moderators);
