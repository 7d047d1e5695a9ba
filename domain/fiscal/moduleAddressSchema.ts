import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { isLocalHost } from '../nodes/addresses';

export const MAX_MODULE_URL_LENGTH = 300;

function parseAddress(text: string): URL {
  // A German number pad offers a comma in place of the dot, and fiskaltrust writes `rest://` for HTTP.
  const address = text
    .replace(/\s/g, '')
    .replaceAll(',', '.')
    .replace(/^rest:/i, 'http:');
  if (address.includes('://')) return new URL(address);
  const httpUrl = new URL(`http://${address}`);
  return isLocalHost(httpUrl.hostname) ? httpUrl : new URL(`https://${address}`);
}

/** Converts a typed address to the module's base URL, which may have a path. */
export const moduleAddressSchema = z
  .string()
  .trim()
  .min(1)
  .transform((text, context) => {
    const [, url] = attempt(() => parseAddress(text));
    if (!url || !/^https?:$/.test(url.protocol) || url.username || url.search) {
      context.addIssue({ code: 'custom', params: { reason: 'invalidModuleAddress' } });
      return z.NEVER;
    }
    if (url.protocol === 'http:' && !isLocalHost(url.hostname)) {
      context.addIssue({ code: 'custom', params: { reason: 'insecureModuleAddress' } });
      return z.NEVER;
    }
    return url.origin + url.pathname.replace(/(\/v1)?\/?$/, '');
  })
  .pipe(z.string().max(MAX_MODULE_URL_LENGTH));
