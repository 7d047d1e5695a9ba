create table node_pairings (
  like setting_template including all,
  public_key text not null
);

-- The tables below are local to each node.

create table pairing_codes (
  club_id uuid primary key,
  code_hash text not null unique,
  expires_at timestamptz not null,
  redeemed_by_key text
);

-- Has a row only on an on-site node that was paired.
create table cloud_link (
  is_singleton boolean not null unique default true check (is_singleton),
  club_id uuid primary key,
  node_id uuid not null,
  url text not null,
  public_key text not null,
  is_unpaired boolean not null
);

-- `received` commits with the merged data, so a restored backup holds the position that matches its data.
create table peer_states (
  club_id uuid not null,
  node_id uuid not null,
  url text,
  received jsonb,
  confirmed jsonb,
  backlog_count integer not null default 0,
  last_contact_at timestamptz,
  caught_up_at timestamptz,
  primary key (club_id, node_id)
);

-- Socket.IO's Postgres adapter passes events above NOTIFY's size limit through this table.
create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);

create index on device_contacts (club_id);
