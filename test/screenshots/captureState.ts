import { expect } from '@playwright/test';
import { difference, pick } from 'es-toolkit';
import { PHONE, SMALL_PHONE, TABLET } from '../browser/fixtures';
import { findLayoutProblems } from './findLayoutProblems';

export const OUTPUT_DIRECTORY = 'test-results/screenshots';
const LANDSCAPE_PHONE = { width: 844, height: 390 };

const ALL_VARIANTS = {
  phone: { viewport: PHONE, language: 'en', theme: 'light', textScale: 1 },
  'phone-de-dark': { viewport: PHONE, language: 'de', theme: 'dark', textScale: 1 },
  'small-de': { viewport: SMALL_PHONE, language: 'de', theme: 'light', textScale: 1 },
  'small-de-200': { viewport: SMALL_PHONE, language: 'de', theme: 'light', textScale: 2 },
  'landscape-de': { viewport: LANDSCAPE_PHONE, language: 'de', theme: 'light', textScale: 1 },
  'tablet-de-dark': { viewport: TABLET, language: 'de', theme: 'dark', textScale: 1 },
};

function selectVariants(names = Object.keys(ALL_VARIANTS)) {
  const unknownNames = difference(names, Object.keys(ALL_VARIANTS));
  if (unknownNames.length > 0) throw new Error(`SCREENSHOT_VARIANTS has unknown names: ${unknownNames.join(', ')}`);
  return pick(ALL_VARIANTS, names);
}

/** `SCREENSHOT_VARIANTS=phone,small-de` limits a run to those variants. */
export const VARIANTS = selectVariants(process.env.SCREENSHOT_VARIANTS?.split(','));

/** Resolves once the document has not changed for a few frames. Runs in the page. */
export async function waitForStableDocument() {
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => (unchangedFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  while (unchangedFrameCount < 10) {
    await new Promise(requestAnimationFrame);
    unchangedFrameCount += 1;
  }
  observer.disconnect();
}

async function applyVariant(page, { viewport, ...preferences }) {
  await page.setViewportSize(viewport);
  await page.evaluate((changes) => window.setPreferences(changes), preferences);
  await page.evaluate(waitForStableDocument);
}

/**
 * Saves the current state in every variant, and checks each for layout problems. `restoreState` runs in
 * English before each picture, for a state that a change of layout discards.
 */
export async function captureState({ page }, name, restoreState) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    if (restoreState) {
      await applyVariant(page, { ...variant, language: 'en' });
      await restoreState();
    }
    await applyVariant(page, variant);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}/${variantName}.png` });
    expect.soft(await page.evaluate(findLayoutProblems), `${name}/${variantName}`).toEqual([]);
  }
  await applyVariant(page, ALL_VARIANTS.phone);
}
