import { addressFormSchema, BLANK_ADDRESS } from '@wimpel/domain/clubs/addressFormSchema';
import { clubRequestSchema, type ClubRequest } from '@wimpel/domain/clubs/clubRequest';
import type { z } from 'zod';
import { useAppContext } from '@/contexts/AppContext';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useClub } from '@/hooks/festival/useFestivalView';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { saveClub } from '@/services/api/clubApi';

const clubFormSchema = clubRequestSchema.extend({ address: addressFormSchema });

export function useClubForm(onSaved: () => void): SchemaForm<z.input<typeof clubFormSchema>, ClubRequest> {
  const { api, session } = useAppContext().client;
  const { replica } = useFestivalContext();
  const club = useClub();
  return useSchemaForm({
    schema: clubFormSchema,
    defaultValues: { ...club, address: club.address ?? BLANK_ADDRESS, expectedUpdatedAt: club.updatedAt },
    async onSubmit(request) {
      replica.mergeSettings([await saveClub(api, request)]);
      await session.refreshAccount();
    },
    onSuccess: onSaved,
  });
}
