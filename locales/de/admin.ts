import type * as en from '../en';

export const admin: typeof en.admin = {
  title: 'Admin',
  menu: 'Speisekarte',
};
