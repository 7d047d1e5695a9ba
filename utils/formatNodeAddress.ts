/** Returns a node's URL as people type it. */
export function formatNodeAddress(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
