create table festivals (
  like setting_template including all,
  name text not null,
  start_date date not null,
  end_date date not null,
  mode text not null,
  status text not null,
  venue_address jsonb,
  business_day_cutoff_hour integer not null,
  modules jsonb not null,
  modules_disabled_at jsonb not null
);

create table categories (
  like setting_template including all,
  name text not null,
  color text not null,
  note_presets text[] not null,
  sort integer not null
);

create table clusters (
  like setting_template including all,
  category_id uuid not null,
  name text not null,
  sort integer not null
);

create table articles (
  like setting_template including all,
  origin_id uuid not null,
  category_id uuid not null,
  cluster_id uuid,
  name text not null,
  variant text,
  price_cents integer not null,
  deposit_cents integer not null,
  vat_rate integer not null,
  take_away_vat_rate integer not null,
  icon text not null,
  active boolean not null,
  sort integer not null
);

create index on articles (festival_id);

create table sold_out_flags (
  like setting_template including all,
  is_sold_out boolean not null
);

create table serving_filters (
  like setting_template including all,
  user_id uuid not null,
  category_ids uuid[] not null,
  article_ids uuid[] not null
);
