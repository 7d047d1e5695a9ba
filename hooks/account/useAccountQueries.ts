import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Account } from '@wimpel/domain/accounts/authSchemas';
import type { LegalLinks } from '@wimpel/domain/accounts/profileSchemas';
import { useAppContext } from '@/contexts/AppContext';
import { fetchLegalLinks } from '@/services/api/profileApi';

/** Loads the account from the node, never from a cache, and updates the session with it. */
export function useCurrentAccount(): UseQueryResult<Account> {
  const { session } = useAppContext().client;
  return useQuery({ queryKey: ['account'], queryFn: () => session.refreshAccount(), gcTime: 0 });
}

export function useLegalLinks(): LegalLinks {
  const { client } = useAppContext();
  const { data = {} } = useQuery({
    queryKey: ['legalLinks'],
    queryFn: () => fetchLegalLinks(client.api),
    meta: { isPersisted: true },
  });
  return data;
}
