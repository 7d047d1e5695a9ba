create table shifts (
  club_id uuid not null,
  id uuid not null,
  festival_id uuid not null,
  register_id uuid not null,
  user_id uuid,
  opened_at timestamptz not null,
  float_cents integer not null,
  primary key (id, club_id)
);

create index on shifts (festival_id);
