import { v5 as createNameBasedUuid } from 'uuid';

/** Returns the id of a setting's copy. It is derived, so two nodes that make the same copy end up with one menu. */
export function getCopyId(id: string, sourceFestivalId: string, targetFestivalId: string): string {
  return id === sourceFestivalId ? targetFestivalId : createNameBasedUuid(id, targetFestivalId);
}
