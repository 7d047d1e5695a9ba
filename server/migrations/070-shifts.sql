create table shifts (
  club_id uuid not null,
  id uuid not null,
  festival_id uuid not null,
  register_id uuid not null,
  number integer not null,
  user_id uuid,
  opened_at timestamptz not null,
  float_cents integer not null,
  software_version text not null,
  -- Of the closing that counts. All three are null while the shift is open.
  closing_id uuid,
  closed_at timestamptz,
  counted_cents integer,
  primary key (id, club_id)
);

create index on shifts (festival_id);

-- Separate from shifts, because a movement can arrive without the opening of its shift.
create table shift_totals (
  club_id uuid not null,
  festival_id uuid not null,
  shift_id uuid not null,
  totals jsonb not null,
  deposit_balance_cents bigint not null,
  primary key (festival_id, shift_id, club_id)
);

create table shift_closings (
  club_id uuid not null,
  id uuid not null,
  festival_id uuid not null,
  shift_id uuid not null,
  -- The register that wrote the closing. It differs from that of the shift if is_remote.
  register_id uuid not null,
  author_id uuid,
  created_at timestamptz not null,
  is_remote boolean not null,
  totals jsonb not null,
  counted_cents integer not null,
  denomination_counts jsonb not null,
  seller jsonb not null,
  festival_name text not null,
  venue_address jsonb,
  dsfinvk_version text not null,
  primary key (id, club_id)
);

create index on shift_closings (shift_id);
create index on shift_closings (festival_id) where is_remote;

create table cash_book_entries (
  club_id uuid not null,
  id uuid not null,
  festival_id uuid not null,
  shift_id uuid not null,
  register_id uuid not null,
  author_id uuid,
  created_at timestamptz not null,
  kind text not null,
  amount_cents integer not null,
  reason text not null,
  corrected_entry_id uuid,
  primary key (id, club_id)
);

create index on cash_book_entries (festival_id, shift_id);
