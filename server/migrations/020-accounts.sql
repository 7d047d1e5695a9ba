-- Copied by every settings table through `like`. It holds no rows.
create table setting_template (
  club_id uuid not null,
  id uuid not null,
  festival_id uuid,
  is_archived boolean not null,
  updated_at timestamptz not null,
  node_id uuid not null,
  primary key (club_id, id)
);

create table clubs (
  like setting_template including all,
  name text not null,
  address jsonb,
  tax_number text,
  time_zone text not null,
  is_small_business boolean not null,
  tip_recipient text not null
);

create table users (
  like setting_template including all,
  display_name text not null
);

create table credentials (
  like setting_template including all,
  email text constraint credentials_email_key unique,
  password_hash text
);

create table role_grants (
  like setting_template including all,
  user_id uuid not null,
  role text not null
);

create index on role_grants (user_id);

create table token_revocations (
  like setting_template including all,
  user_id uuid not null
);

create index on token_revocations (user_id);

-- Local to the node that issued the code.
create table reset_codes (
  email_hash text primary key,
  code_hash text not null,
  expires_at timestamptz not null,
  attempt_count integer not null
);
