create table ingredients (
  like setting_template including all,
  name text not null,
  unit text not null,
  pack_qty_milli integer not null,
  pack_cost_cents integer not null,
  low_qty_milli integer not null
);

create table cost_snapshots (
  like setting_template including all,
  ingredient_id uuid not null,
  pack_qty_milli integer not null,
  pack_cost_cents integer not null
);

create index on cost_snapshots (festival_id, ingredient_id);

create table recipes (
  like setting_template including all,
  lines jsonb not null
);

create index on recipes (festival_id);

create table declarations (
  like setting_template including all,
  allergens text[] not null,
  additives text[] not null
);

create index on declarations (festival_id);

create table expenses (
  like setting_template including all,
  label text not null,
  amount_cents integer not null,
  date date not null,
  cost_group text not null
);

create index on expenses (festival_id);

create table stock_movements (
  club_id uuid not null,
  id uuid not null,
  festival_id uuid not null,
  ingredient_id uuid not null,
  kind text not null,
  qty_milli bigint not null,
  cost_cents integer,
  note text,
  author_id uuid,
  created_at timestamptz not null,
  primary key (id, club_id)
);

create index on stock_movements (ingredient_id, created_at, id);

create table stock_usages (
  club_id uuid not null,
  festival_id uuid not null,
  order_id uuid not null,
  line_id uuid not null,
  ingredient_id uuid not null,
  used_at timestamptz not null,
  qty_milli bigint not null,
  primary key (order_id, line_id, ingredient_id, club_id)
);

create index on stock_usages (ingredient_id, used_at);

-- The running result of movements and usages, so that reading stock never sums sales.
create table stock_levels (
  club_id uuid not null,
  ingredient_id uuid not null,
  qty_milli bigint not null,
  counted_at timestamptz,
  is_tracked boolean not null,
  primary key (club_id, ingredient_id)
);

create index order_lines_own_use_index on order_lines (festival_id) where own_use;
