create table entitlements (
  like setting_template including all,
  kind text not null,
  purchased_at timestamptz not null,
  period jsonb,
  festival_ids uuid[] not null,
  credited_ticket_id uuid
);

alter table orders
  add counted_at timestamptz,
  add is_over_limit boolean not null default false;

create index on orders (club_id, counted_at) where counted_at is not null;
create index on orders (club_id) where is_over_limit;

-- Local to the cloud node. `club_id` is null for a purchase that was refunded before any club submitted it.
create table store_purchases (
  id uuid primary key,
  store text not null,
  transaction_id text not null,
  club_id uuid,
  is_sandbox boolean not null default false,
  is_refunded boolean not null default false
);
