create table promotions (
  like setting_template including all,
  name text not null,
  kind text not null,
  value integer not null,
  codes text[] not null,
  max_uses integer,
  is_active boolean not null
);

create index on promotions (festival_id);

create table promotion_uses (
  club_id uuid not null,
  festival_id uuid not null,
  promotion_id uuid not null,
  -- An array with one count per code index.
  use_counts jsonb not null,
  -- The same counts as pulls carry them.
  usage jsonb not null,
  primary key (festival_id, promotion_id, club_id)
);

create table history_entries (
  club_id uuid not null,
  id uuid not null,
  festival_id uuid not null,
  type text not null,
  kind text not null,
  register_id uuid not null,
  author_id uuid,
  created_at timestamptz not null,
  table_no integer,
  amount_cents bigint,
  receipt_number integer,
  shift_id uuid,
  items jsonb not null,
  reason text,
  primary key (id, club_id)
);

create index on history_entries (festival_id, created_at, id);
create index on history_entries (festival_id, type, created_at, id);
create index on history_entries (festival_id, author_id, created_at, id);
create index on history_entries (festival_id, table_no, created_at, id);

-- A row is deleted once later records resolve its conflict.
create table conflicts (
  club_id uuid not null,
  festival_id uuid not null,
  -- The order or receipt whose records conflict.
  subject_id uuid not null,
  key text not null,
  occurred_at timestamptz not null,
  item jsonb not null,
  primary key (festival_id, subject_id, key, club_id)
);

create table reviews (
  club_id uuid not null,
  id uuid not null,
  festival_id uuid not null,
  item_key text not null,
  author_id uuid,
  created_at timestamptz not null,
  primary key (id, club_id)
);

create index on reviews (festival_id);
