create table menu_orders (
  like setting_template including all,
  entry_ids uuid[] not null
);
