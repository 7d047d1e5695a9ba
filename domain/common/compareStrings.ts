/** Compares by code unit, so that every device and node sorts ids and timestamps alike. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
