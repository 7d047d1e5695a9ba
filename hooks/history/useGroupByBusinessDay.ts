import { formatDate } from '@wimpel/domain/formatting/formatDates';
import { getBusinessDay } from '@wimpel/domain/shifts/getBusinessDay';
import { groupBy } from 'es-toolkit';
import { useClub, useFestival } from '@/hooks/festival/useFestivalView';
import { useLanguage } from '@/hooks/useLanguage';

interface DaySection<Item> {
  key: string;
  title: string;
  items: Item[];
}

/** Returns the function that splits a sorted list into one section per business day. */
export function useGroupByBusinessDay(): <Item>(
  items: Item[],
  getTimestamp: (item: Item) => string,
) => DaySection<Item>[] {
  const { timeZone } = useClub();
  const { businessDayCutoffHour } = useFestival();
  const language = useLanguage();

  return (items, getTimestamp) => {
    const itemsByDay = groupBy(items, (item) => getBusinessDay(getTimestamp(item), timeZone, businessDayCutoffHour));
    return Object.entries(itemsByDay).map(([day, dayItems]) => ({
      key: day,
      title: formatDate(day, language),
      items: dayItems,
    }));
  };
}
