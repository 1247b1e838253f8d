alter table users add wants_mail boolean not null default true;

-- It changes its reader's plans, and no push has reached them.
alter table notifications add awaits_mail boolean not null default false;
create index notifications_to_mail on notifications (user_id, created_at) where awaits_mail;
