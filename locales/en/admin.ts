export const admin = {
  title: 'Admin',
  menu: 'Menu',
};
