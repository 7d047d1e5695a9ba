export const LINE_END = '\r\n';

/** Cuts `text` to `maxLength` UTF-16 units without splitting a character. */
function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Both formats enclose every text in quotes and double the quotes within. */
export function quoteText(text: string, maxLength = Infinity): string {
  const truncated = truncateText(text, maxLength);
  return `"${truncated.includes('"') ? truncated.replaceAll('"', '""') : truncated}"`;
}
