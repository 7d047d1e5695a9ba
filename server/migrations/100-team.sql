create table invitations (
  like setting_template including all,
  kind text not null,
  code_hash text not null,
  expires_at timestamptz not null,
  created_by uuid not null,
  code text,
  role text,
  email text,
  user_id uuid,
  redemption_id uuid
);

create index on invitations (code_hash);
create index on role_grants (club_id, festival_id) where not is_archived;

-- Local to the node that was asked.
create table password_attempts (
  club_id uuid not null,
  user_id uuid not null,
  attempt_count integer not null default 1,
  first_attempt_at timestamptz not null default now(),
  primary key (club_id, user_id)
);
