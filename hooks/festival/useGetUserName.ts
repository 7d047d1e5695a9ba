import { useTranslation } from 'react-i18next';
import { useFestivalView } from './useFestivalView';

/** Returns the function that names a record's author. */
export function useGetUserName(): (userId: string | null) => string {
  const { t } = useTranslation();
  const users = useFestivalView((view) => view.settings.user);
  return (userId) => {
    if (userId === null) return t('common.guest');
    const user = users[userId];
    return user && !user.isArchived ? user.displayName : t('common.unknownHelper');
  };
}
