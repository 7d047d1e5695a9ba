import { useState } from 'react';
import { useAppContext } from '@/contexts/AppContext';

/** Returns an id that lasts as long as the form, so that a repeated submission creates one record. */
export function useNewId(): string {
  const [id] = useState(useAppContext().adapters.createId);
  return id;
}
