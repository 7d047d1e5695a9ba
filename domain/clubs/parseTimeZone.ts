function resolveTimeZone(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    // Throwing is the only way in which `Intl` reports an unknown time zone.
    return null;
  }
}

/** Returns the canonical IANA name for text such as `europe / berlin` or `Vienna`, or `null` if there is none. */
export function parseTimeZone(text: string): string | null {
  const name = text
    .trim()
    .replace(/\s*\/\s*/g, '/')
    .replace(/\s+/g, '_');
  // A fixed offset would be wrong for half of the year.
  if (!/^[a-z]/i.test(name)) return null;
  return resolveTimeZone(name) ?? resolveTimeZone(`Europe/${name}`);
}
