import { expect } from '@playwright/test';
import { OUTPUT_DIRECTORY, VARIANTS } from './captureState';

/** Like `captureState`, for a page that a node serves. */
export async function capturePage(browser, url, name) {
  for (const [variantName, { viewport, language, theme, textScale }] of Object.entries(VARIANTS)) {
    const page = await browser.newPage({ viewport, locale: language, colorScheme: theme });
    await page.goto(url);
    await page.evaluate((scale) => (document.documentElement.style.fontSize = `${scale * 100}%`), textScale);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}/${variantName}.png` });
    const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(pageWidth, `${name}/${variantName}`).toBeLessThanOrEqual(viewport.width);
    await page.close();
  }
}
