-- Running sums per quarter of an hour in UTC. Reports assign them to local hours and business days when they
-- read, so a later change of the time zone or cutoff needs no rewrite.

create table report_totals (
  club_id uuid not null,
  festival_id uuid not null,
  slot_start timestamptz not null,
  -- The nil UUID for a record without an author.
  user_id uuid not null,
  order_count bigint not null,
  bill_count bigint not null,
  cash_bill_count bigint not null,
  voucher_bill_count bigint not null,
  revenue_cents bigint not null,
  reversed_cents bigint not null,
  discount_cents bigint not null,
  tip_cents bigint not null,
  deposit_taken_cents bigint not null,
  deposit_returned_cents bigint not null,
  standard_revenue_cents bigint not null,
  standard_vat_cents bigint not null,
  standard_receipt_vat_cents bigint not null,
  reduced_revenue_cents bigint not null,
  reduced_vat_cents bigint not null,
  reduced_receipt_vat_cents bigint not null,
  cancelled_qty bigint not null,
  cancelled_cents bigint not null,
  written_off_cents bigint not null,
  primary key (festival_id, slot_start, user_id, club_id)
);

create table report_articles (
  club_id uuid not null,
  festival_id uuid not null,
  slot_start timestamptz not null,
  article_id uuid not null,
  sold_qty bigint not null,
  revenue_cents bigint not null,
  discount_cents bigint not null,
  costed_qty bigint not null,
  costed_revenue_cents bigint not null,
  sold_cost_cents bigint not null,
  own_use_qty bigint not null,
  own_use_cost_cents bigint not null,
  loss_cost_cents bigint not null,
  primary key (festival_id, slot_start, article_id, club_id)
);

-- A histogram with one row per second of waiting time, so percentiles are exact.
create table report_waits (
  club_id uuid not null,
  festival_id uuid not null,
  slot_start timestamptz not null,
  article_id uuid not null,
  seconds bigint not null,
  line_count integer not null,
  primary key (festival_id, slot_start, article_id, seconds, club_id)
);

create index orders_export_index on orders (festival_id, created_at, id);
