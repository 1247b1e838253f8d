-- The record that each `clientId` made, so that a form sent again finds it.
create table creations (
  user_id uuid not null references users on delete cascade,
  kind text not null,
  client_id uuid not null,
  record_id uuid not null,
  -- Null once the form has come again with changes.
  form_digest bytea,
  primary key (user_id, kind, client_id)
);
