import type { Role } from '@wimpel/domain/accounts/permissions';
import { useTranslation } from 'react-i18next';

/** Returns the function that names a member's roles. Admin includes all others, so it stands alone. */
export function useFormatRoles(): (roles: Role[]) => string {
  const { t } = useTranslation();
  return (roles) =>
    roles.includes('admin') ? t('common.roles.admin') : roles.map((role) => t(`common.roles.${role}`)).join(' · ');
}
