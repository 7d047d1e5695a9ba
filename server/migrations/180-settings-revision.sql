alter table club_versions add settings_revision uuid not null default gen_random_uuid();
