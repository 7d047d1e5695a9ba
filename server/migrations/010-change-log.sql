create table node_identity (
  is_singleton boolean primary key default true check (is_singleton),
  id uuid not null default gen_random_uuid()
);

insert into node_identity default values;

-- The lock on a club's row orders its commits, so a cursor never skips a change.
create table club_versions (
  club_id uuid primary key,
  version bigint not null
);

create table changes (
  club_id uuid not null,
  version bigint not null,
  id uuid not null,
  festival_id uuid,
  entity_type text not null,
  entity_id uuid not null,
  order_ids uuid[] not null,
  source_node_id uuid,
  primary key (club_id, version)
);
