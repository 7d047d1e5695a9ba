-- A record can arrive before the record that it refers to, so no table of records has a foreign key.

create table operations (
  club_id uuid not null,
  id uuid not null,
  festival_id uuid not null,
  register_id uuid not null,
  sequence integer,
  device_id uuid,
  author_id uuid,
  uploaded_by uuid,
  created_at timestamptz not null,
  received_at timestamptz not null,
  records json not null,
  flags text[] not null,
  refusal jsonb,
  refused_body text,
  primary key (id, club_id)
);

create index on operations (register_id, sequence);
create index on operations (festival_id) where flags <> '{}' or refusal is not null;

create table registers (
  club_id uuid not null,
  festival_id uuid not null,
  id uuid not null,
  device_id uuid not null,
  acknowledged_sequence integer not null,
  acknowledged_operation_id uuid,
  primary key (id, festival_id, club_id)
);

create index on registers (festival_id);

create table records (
  club_id uuid not null,
  id uuid not null,
  festival_id uuid not null,
  type text not null,
  created_at timestamptz not null,
  body jsonb not null,
  primary key (id, club_id)
);

create table order_records (
  club_id uuid not null,
  festival_id uuid not null,
  order_id uuid not null,
  record_id uuid not null,
  primary key (order_id, record_id, club_id)
);

-- Local to the node that the device contacted.
create table device_contacts (
  club_id uuid not null,
  festival_id uuid not null,
  device_id uuid not null,
  user_id uuid not null,
  last_contact_at timestamptz not null,
  primary key (festival_id, device_id, club_id)
);
