alter table festivals
  add column is_fiscal_mandatory boolean not null default false,
  add column is_fiscal_off_confirmed boolean not null default false,
  add column fiscal_switched_at text[] not null default '{}',
  add column signing_node_id uuid;
create index festivals_with_signing_index on festivals (id) where modules ->> 'fiscal' = 'true' or fiscal_switched_at <> '{}';

create table fiscal_connections (
  like setting_template including all,
  url text not null,
  tse_serial text not null
);

create table fiscal_modules (
  like setting_template including all,
  tse_serial text not null,
  certificate text not null
);

create table fiscal_outages (
  like setting_template including all,
  reason text not null,
  started_at timestamptz not null,
  ended_at timestamptz
);
create index on fiscal_outages (festival_id, ended_at);

create table outage_causes (
  like setting_template including all,
  text text not null,
  author_id uuid not null,
  started_at timestamptz not null,
  ended_at timestamptz not null
);

create table datev_settings (
  like setting_template including all,
  adviser_number integer not null,
  client_number integer not null,
  chart text not null,
  fiscal_year_start_month integer not null,
  has_automatic_accounts boolean not null,
  accounts jsonb not null
);

-- The one signature that counts per transaction.
create table fiscal_signatures (
  club_id uuid not null,
  festival_id uuid not null,
  record_id uuid not null,
  process_type text not null,
  id uuid not null,
  register_serial text not null,
  process_data text not null,
  transaction_number bigint not null,
  signature_counter bigint not null,
  started_at timestamptz not null,
  finished_at timestamptz not null,
  signature text not null,
  tse_serial text not null,
  algorithm text not null,
  time_format text not null,
  public_key text not null,
  is_small_business boolean not null,
  outage jsonb,
  abandoned_transaction_numbers jsonb not null,
  primary key (record_id, process_type, festival_id, club_id)
);
create index on fiscal_signatures (festival_id) where outage is not null;

-- The tables below are local to the signing node.
create table signing_states (
  club_id uuid not null,
  festival_id uuid not null,
  -- How far the change log was searched for records, and with which signing periods.
  scanned_version bigint not null default 0,
  scanned_periods jsonb not null default '[]',
  lease_id uuid,
  leased_until timestamptz not null default now(),
  primary key (festival_id, club_id)
);

create table signing_queue (
  club_id uuid not null,
  festival_id uuid not null,
  record_id uuid not null,
  created_at timestamptz not null,
  position bigserial,
  -- Set for a cancellation, which cannot be signed before its line has arrived.
  order_id uuid,
  line_id uuid,
  started_transactions jsonb not null default '[]',
  primary key (record_id, club_id)
);
create index on signing_queue (festival_id, created_at, position);
