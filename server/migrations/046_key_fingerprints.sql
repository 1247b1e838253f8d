-- Lets the server notice a wrong key at start. The id is that of an encryption
-- key, or 0 for the index key. A null fingerprint marks a key given up as lost.
create table key_fingerprints (
  id smallint primary key,
  fingerprint bytea
);
