create table receipts (
  club_id uuid not null,
  id uuid not null,
  festival_id uuid not null,
  register_id uuid not null,
  number integer not null,
  shift_id uuid not null,
  table_no integer,
  author_id uuid,
  created_at timestamptz not null,
  total_cents integer not null,
  tip_cents integer not null,
  cash_given_cents integer not null,
  vat_totals jsonb not null,
  payment_type text not null,
  promotion_id uuid,
  voucher_code text,
  reversed_receipt_id uuid,
  primary key (id, club_id)
);

-- Not unique: a cloned device's duplicate number is booked and flagged, because its cash has moved.
create index on receipts (register_id, number);
create index on receipts (shift_id);
create index on receipts (reversed_receipt_id) where reversed_receipt_id is not null;
create index on receipts (promotion_id, voucher_code, created_at) where promotion_id is not null;

create table receipt_lines (
  club_id uuid not null,
  receipt_id uuid not null,
  line_id uuid not null,
  festival_id uuid not null,
  order_id uuid not null,
  article_id uuid not null,
  name text not null,
  qty integer not null,
  unit_price_cents integer not null,
  deposit_cents integer not null,
  discount_cents integer not null,
  vat_rate integer not null,
  take_away boolean not null,
  own_use boolean not null,
  created_at timestamptz not null,
  primary key (receipt_id, line_id, club_id)
);

create table deposit_returns (
  club_id uuid not null,
  receipt_id uuid not null,
  position integer not null,
  festival_id uuid not null,
  shift_id uuid not null,
  count integer not null,
  deposit_cents integer not null,
  vat_rate integer not null,
  created_at timestamptz not null,
  primary key (receipt_id, position, club_id)
);

create index on deposit_returns (festival_id);
