create table orders (
  club_id uuid not null,
  id uuid not null,
  festival_id uuid not null,
  register_id uuid not null,
  table_no integer not null,
  visit_id uuid not null,
  created_by uuid,
  created_at timestamptz not null,
  source text not null,
  guest_code text,
  status text not null,
  due_cents bigint not null,
  is_complete boolean not null,
  last_record_at timestamptz not null,
  primary key (id, club_id)
);

-- The two kinds of open order. Neither index grows with the festival's history of complete orders.
create index on orders (festival_id, id) where due_cents > 0;
create index on orders (festival_id, last_record_at) where not is_complete;

create table order_lines (
  club_id uuid not null,
  order_id uuid not null,
  id uuid not null,
  festival_id uuid not null,
  article_id uuid not null,
  name text not null,
  category_id uuid not null,
  category_name text not null,
  qty integer not null,
  unit_price_cents integer not null,
  deposit_cents integer not null,
  vat_rate integer not null,
  unit_cost_cents integer,
  note text,
  take_away boolean not null,
  own_use boolean not null,
  table_no integer not null,
  author_id uuid,
  ordered_at timestamptz not null,
  paid_qty integer not null,
  cancelled_qty integer not null,
  delivered_qty integer not null,
  delivered_at timestamptz,
  cancelled_at timestamptz,
  cancel_reason text,
  paid_receipt_id uuid,
  primary key (order_id, id, club_id)
);
