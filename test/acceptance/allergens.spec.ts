import { additiveSchema, allergenSchema } from '@wimpel/domain/allergens/declaration';
import { range } from 'es-toolkit';
import { seedMenuSettings } from '@/dev/demo/seedStock';
import { expect, test } from '../browser/fixtures';
import { renderSharedPdf } from '../browser/renderSharedPdf';

async function openAllergens(openAppAs) {
  const admin = await openAppAs('admin');
  await admin.openTab('Admin');
  await admin.press(/^Allergens/);
  return admin;
}

test('a waiter sees the recorded allergens from the tile', async ({ openAppAs }) => {
  const admin = await openAllergens(openAppAs);
  await admin.press(/^Beer/);
  for (const name of ['Barley', 'Wheat', 'with colouring']) await admin.getByRole('checkbox', name).click();
  await admin.press('Save');

  const waiter = await openAppAs('waiter');
  await waiter.openTable(7);
  await waiter.getTile('Beer').click({ delay: 800 });

  await expect(waiter.getText('Allergens: Wheat, Barley Additives: with colouring')).toBeVisible();
});

test('"none" differs from "not recorded" and can be withdrawn', async ({ openAppAs }) => {
  const admin = await openAllergens(openAppAs);
  await admin.fill('Search articles', 'cola');
  await admin.press('Cola Allergens not recorded');
  await admin.choose('Nothing to declare');
  await admin.press('Save');

  await admin.press('Cola No allergens to declare');
  await admin.choose('Not recorded');
  await admin.press('Save');

  await expect(admin.getButton('Cola Allergens not recorded')).toBeVisible();
});

test.describe('with 120 articles', () => {
  const menu = range(6).map((categoryIndex) => ({
    name: `Schmankerl <vom Grill> & aus der Festküche ${categoryIndex + 1}`,
    color: 'red',
    vatClass: 'food',
    notePresets: [],
    articles: range(20 * categoryIndex, 20 * categoryIndex + 20).map((index) => ({
      name: `Start${index} Schweinenackensteak mit Kartoffelsalat und Soße`,
      variant: `große Portion End${index}`,
      priceCents: 950,
      icon: 'food-steak',
    })),
  }));
  test.use({ festivalOptions: { menu } });

  test('the notice keeps each article and the legend on one page', async ({ openAppAs, server, festival }) => {
    const declarations = festival.menu.items.slice(1).map(({ id }, index) => ({
      type: 'declaration',
      id,
      festivalId: festival.festivalId,
      isArchived: false,
      allergens: allergenSchema.options.slice(index % 26).slice(0, index % 6),
      additives: additiveSchema.options.slice(index % 15).slice(0, index % 4),
    }));
    await seedMenuSettings(server.context, festival, declarations);
    const admin = await openAllergens(openAppAs);

    await admin.press('Notice as PDF');
    const pages = await renderSharedPdf(admin, 'allergen-notice');

    const listIndexesByPage = (pattern) =>
      pages.map((text) => [...text.matchAll(pattern)].map((match) => Number(match[1])));
    expect(listIndexesByPage(/Start(\d+)/g).flat()).toEqual(range(120));
    expect(listIndexesByPage(/End(\d+)/g)).toEqual(listIndexesByPage(/Start(\d+)/g));
    expect(pages.at(-1)).toMatch(/Legende.*Glutenhaltiges Getreide.*Weichtiere.*chininhaltig/s);
  });
});
