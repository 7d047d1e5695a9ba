import type { UseQueryResult } from '@tanstack/react-query';
import { getFiscalMode, type FiscalMode } from '@wimpel/domain/fiscal/fiscalMode';
import {
  connectionRequestSchema,
  type ConnectionRequest,
  type FiscalConnection,
} from '@wimpel/domain/fiscal/fiscalSettings';
import type { RegisterList } from '@wimpel/domain/fiscal/signatureReport';
import { useAppContext } from '@/contexts/AppContext';
import { useLiveQuery } from '@/hooks/festival/festivalQueries';
import { useClub, useFestival, useFestivalView } from '@/hooks/festival/useFestivalView';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useAction } from '@/hooks/useAction';
import { useOptimisticSetting } from '@/hooks/useOptimisticSetting';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { connectModule, fetchRegisterList, setFiscalMode } from '@/services/api/fiscalApi';
import { createRegisterListPdf } from '@/services/documents/createRegisterListPdf';

export function useFiscalMode(): [FiscalMode, (mode: FiscalMode) => void] {
  const saveMode = useSaveSettings(setFiscalMode);
  return useOptimisticSetting(getFiscalMode(useFestival()), (mode) => saveMode(mode));
}

export function useFiscalConnection(): FiscalConnection | undefined {
  const { id, signingNodeId } = useFestival();
  return useFestivalView((view) => (signingNodeId ? view.settings.fiscalConnection[id] : undefined));
}

export function useConnectionForm(onConnected: () => void): SchemaForm<ConnectionRequest, ConnectionRequest> {
  const connection = useFiscalConnection();
  return useSchemaForm({
    schema: connectionRequestSchema,
    defaultValues: { url: connection?.url ?? '' },
    onSubmit: useSaveSettings(connectModule),
    onSuccess: onConnected,
  });
}

export function useRegisterList(): UseQueryResult<RegisterList> {
  return useLiveQuery(['fiscalRegisters'], fetchRegisterList);
}

export function useShareRegisterList(list: RegisterList): () => void {
  const { adapters } = useAppContext();
  const club = useClub();
  const { name } = useFestival();
  return useAction(() => adapters.sharePdf(createRegisterListPdf(list, club, name)));
}
