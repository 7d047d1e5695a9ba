const UTC_PATTERN = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d{1,3})\d*)?\+00$/;

/** Converts PostgreSQL's `timestamptz` text to ISO 8601 in UTC. `Date` is slow, so only other offsets use it. */
export function parseTimestamp(text: string): string {
  const [, date, time, fraction = ''] = UTC_PATTERN.exec(text) ?? [];
  return date ? `${date}T${time}.${fraction.padEnd(3, '0')}Z` : new Date(text).toISOString();
}
