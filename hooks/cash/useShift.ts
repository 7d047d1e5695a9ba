import type { UseQueryResult } from '@tanstack/react-query';
import { buildShiftReportLayout, type ShiftReportLayout } from '@wimpel/domain/shifts/buildShiftReportLayout';
import { summarizeOpenShift, type ShiftListItem, type ShiftSummary } from '@wimpel/domain/shifts/shiftSummary';
import { useAppContext } from '@/contexts/AppContext';
import { useLiveQuery, useOwnLogQuery, type CombinedQuery } from '@/hooks/festival/festivalQueries';
import { useClub, useFestival, useFestivalView } from '@/hooks/festival/useFestivalView';
import { useGetUserName } from '@/hooks/festival/useGetUserName';
import { useAction } from '@/hooks/useAction';
import { useLanguage } from '@/hooks/useLanguage';
import { fetchShift, fetchShifts } from '@/services/api/cashApi';
import { createShiftReportPdf } from '@/services/documents/cashDocuments';
import { findOwnClosing } from '@/services/history/ownHistory';

/** The device answers for its own shifts, offline too. Only a node knows what arrived after a closing. */
export function useShift(shiftId: string): CombinedQuery<ShiftSummary> {
  const register = useFestivalView((view) => view.register);
  const ownOpenShift = register.openShift?.id === shiftId ? summarizeOpenShift(register) : null;
  const logged = useOwnLogQuery(['closing', shiftId], (replica) => findOwnClosing(replica, shiftId), !ownOpenShift);
  const remote = useLiveQuery(['shift', shiftId], (api) => fetchShift(api, shiftId), !ownOpenShift);

  return {
    data: ownOpenShift ?? (remote.data?.closing ? remote.data : (logged.data ?? remote.data)),
    error: logged.isPending ? null : remote.error,
    refetch: remote.refetch,
  };
}

export function useShiftList(): UseQueryResult<ShiftListItem[]> {
  return useLiveQuery(['shifts'], fetchShifts);
}

export function useShiftReport(summary: ShiftSummary): { layout: ShiftReportLayout; share: () => void } {
  const { adapters } = useAppContext();
  const layout = buildShiftReportLayout(summary, {
    language: useLanguage(),
    getUserName: useGetUserName(),
    currentMasterData: { seller: useClub(), festivalName: useFestival().name },
  });
  return { layout, share: useAction(() => adapters.sharePdf(createShiftReportPdf(layout))) };
}
