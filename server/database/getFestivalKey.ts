import type { FestivalColumns } from './tables';

/** Includes the club, because two clubs can use the same festival id. */
export function getFestivalKey({ clubId, festivalId }: FestivalColumns): string {
  return `${clubId}/${festivalId}`;
}
