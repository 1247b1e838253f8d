-- The highest `attempt` that has arrived, if the sender numbers them.
alter table creations add attempt integer;
