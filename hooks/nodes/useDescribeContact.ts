import { HOUR_MS, MINUTE_MS } from '@wimpel/domain/common/time';
import { formatDateTime } from '@wimpel/domain/formatting/formatDates';
import { useTranslation } from 'react-i18next';
import { useClub } from '@/hooks/festival/useFestivalView';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';

/** Returns the function that words the time of a device's or node's last contact. */
export function useDescribeContact(): (lastContactAt: string) => { text: string; isRecent: boolean } {
  const { t } = useTranslation();
  const { timeZone } = useClub();
  const language = useLanguage();
  const nowMs = useNow();
  return (lastContactAt) => {
    const ageMs = nowMs - Date.parse(lastContactAt);
    if (ageMs < MINUTE_MS) return { text: t('nodes.contactNow'), isRecent: true };
    const text =
      ageMs < HOUR_MS
        ? t('nodes.contactMinutes', { minutes: Math.floor(ageMs / MINUTE_MS) })
        : t('nodes.contactAt', { time: formatDateTime(lastContactAt, timeZone, language) });
    return { text, isRecent: false };
  };
}
