import regularUrl from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import mediumUrl from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import semiboldUrl from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import boldUrl from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import { FONT_FAMILIES } from '@/constants/theme';

const URL_BY_FAMILY = {
  [FONT_FAMILIES.regular]: regularUrl,
  [FONT_FAMILIES.medium]: mediumUrl,
  [FONT_FAMILIES.semibold]: semiboldUrl,
  [FONT_FAMILIES.bold]: boldUrl,
};

/** Adds the fonts only once they have loaded, so that text is never hidden. One that fails keeps its fallback. */
export async function loadFonts(): Promise<void> {
  const results = await Promise.allSettled(
    Object.entries(URL_BY_FAMILY).map(([family, url]) => new FontFace(family, `url("${url}")`).load()),
  );
  for (const result of results) {
    if (result.status === 'fulfilled') document.fonts.add(result.value);
  }
}
