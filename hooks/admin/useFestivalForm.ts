import { addressFormSchema, BLANK_ADDRESS } from '@wimpel/domain/clubs/addressFormSchema';
import { festivalDetailsSchema, type FestivalDetails } from '@wimpel/domain/festivals/festival';
import { useState } from 'react';
import { z } from 'zod';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import * as festivalsApi from '@/services/api/festivalsApi';

const festivalFormSchema = z
  .object({ ...festivalDetailsSchema.shape, venueAddress: addressFormSchema })
  .pipe(festivalDetailsSchema);

export function useFestivalForm(onSaved: () => void): SchemaForm<z.input<typeof festivalFormSchema>, FestivalDetails> {
  const festival = useFestival();
  const [expectedDetails] = useState(() => festivalDetailsSchema.parse(festival));
  const editFestival = useSaveSettings(festivalsApi.editFestival);
  return useSchemaForm({
    schema: festivalFormSchema,
    defaultValues: { ...expectedDetails, venueAddress: expectedDetails.venueAddress ?? BLANK_ADDRESS },
    onSubmit: (details) => editFestival({ details, expectedDetails }),
    onSuccess: onSaved,
  });
}
