import { deburr } from 'es-toolkit';

/** Returns a name that is valid on every file system and in a header. */
export function createFileName(title: string, extension: string): string {
  const words = deburr(title).match(/[A-Za-z0-9]+/g) ?? ['Wimpel'];
  return `${words.join('-').slice(0, 100)}.${extension}`;
}
