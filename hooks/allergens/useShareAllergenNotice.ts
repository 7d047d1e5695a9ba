import { format } from 'date-fns/format';
import { useAppContext } from '@/contexts/AppContext';
import { useClub, useFestival, useMenu } from '@/hooks/festival/useFestivalView';
import { useAction } from '@/hooks/useAction';
import { createAllergenNotice } from '@/services/documents/createAllergenNotice';

/** Returns the action that shares the notice as a PDF. It works offline. */
export function useShareAllergenNotice(): () => void {
  const { adapters, client } = useAppContext();
  const content = { clubName: useClub().name, festivalName: useFestival().name, menu: useMenu() };
  return useAction(() =>
    adapters.sharePdf(createAllergenNotice({ ...content, date: format(client.clock.now(), 'yyyy-MM-dd') })),
  );
}
