create table printers (
  like setting_template including all,
  name text not null,
  host text not null,
  port integer not null,
  column_count integer not null,
  code_page text not null,
  language text not null,
  has_status_replies boolean not null,
  category_ids jsonb not null,
  paper_only_category_ids jsonb not null
);

create index on printers (festival_id);

create table slips (
  club_id uuid not null,
  id uuid not null,
  festival_id uuid not null,
  order_id uuid,
  printer_id uuid not null,
  user_id uuid,
  requested_at timestamptz not null,
  issued_at timestamptz not null,
  content jsonb not null,
  state text not null,
  attempts integer not null,
  cause text,
  is_copy boolean not null,
  is_unconfirmed boolean not null,
  is_resolved boolean not null,
  primary key (id, club_id)
);

create index on slips (order_id);
create index on slips (festival_id, requested_at);
create index on slips (printer_id, requested_at);
create index on slips (festival_id, user_id) where state = 'failed' and not is_resolved;

create index on records ((body ->> 'slipId')) where body ->> 'slipId' is not null;

-- Local to the node: one row per pending slip.
create table print_jobs (
  club_id uuid not null,
  slip_id uuid not null,
  festival_id uuid not null,
  printer_id uuid not null,
  position bigserial,
  available_at timestamptz not null,
  deferred_until timestamptz,
  lease_id uuid,
  failure_count integer not null default 0,
  may_have_printed boolean not null default false,
  taken_over_at timestamptz,
  primary key (slip_id, club_id)
);

create index on print_jobs (festival_id, printer_id, position);
