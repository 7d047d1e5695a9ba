alter table orders add column is_unpaid_guest_order boolean not null default false;

create index on orders (festival_id, created_at) where is_unpaid_guest_order;
create index on orders (festival_id, guest_code) where guest_code is not null;
