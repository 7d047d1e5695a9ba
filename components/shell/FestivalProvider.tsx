import type { Account } from '@wimpel/domain/accounts/authSchemas';
import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { SheetHost } from '@/components/ui/SheetHost';
import { FestivalContext } from '@/contexts/FestivalContext';
import { useOpenFestival } from '@/hooks/festival/useOpenFestival';
import { FirstSyncGate } from './FirstSyncGate';

interface FestivalProviderProps {
  account: Account;
  festivalId: string;
  children: ReactNode;
}

/** Renders `children` once the device holds the festival's settings. */
export function FestivalProvider({ account, festivalId, children }: FestivalProviderProps): ReactElement | null {
  const { value, error, retry } = useOpenFestival(account, festivalId);
  if (!value) return error ? <ErrorState error={error} onRetry={retry} /> : null;

  return (
    <FestivalContext value={value}>
      <FirstSyncGate>
        <SheetHost>{children}</SheetHost>
      </FirstSyncGate>
    </FestivalContext>
  );
}
