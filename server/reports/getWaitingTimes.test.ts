import { SECOND_MS } from '@wimpel/domain/common/time';
import { expect } from 'vitest';
import { getReport } from '@/test/support/reportActions';
import { it } from '@/test/support/serverTest';

const TIME_MS = Date.parse('2026-07-10T17:00Z');

function bookWaits(festival, articleName, waitsSeconds) {
  const admin = festival.createRegister('admin');
  for (const seconds of waitsSeconds)
    admin.deliverOrder(TIME_MS + seconds * SECOND_MS, admin.takeOrder(TIME_MS, 1, [[2, articleName]]));
  return festival.bookRegisters(admin);
}

it('calculates the statistics of an article over its lines', async ({ festival }) => {
  await bookWaits(festival, 'Sausage', [60, 60, 120, 600]);

  expect((await getReport(festival, 'waiting')).articles).toMatchObject([
    { name: 'Sausage', lineCount: 4, meanSeconds: 210, medianSeconds: 90, percentile90Seconds: 600 },
  ]);
});

it('calculates the median of a category over all of its lines', async ({ festival }) => {
  await bookWaits(festival, 'Sausage', [60, 70, 80, 90]);
  await bookWaits(festival, 'Fries', [900]);
  await bookWaits(festival, 'Beer', [30]);

  expect((await getReport(festival, 'waiting')).categories).toMatchObject([
    { categoryName: 'Grill', lineCount: 5, medianSeconds: 80 },
    { categoryName: 'Drinks', lineCount: 1, medianSeconds: 30 },
  ]);
});

it('takes the time within which nine of ten lines arrived as the 90th percentile', async ({ festival }) => {
  await bookWaits(festival, 'Beer', [10, 20, 30, 40, 50, 60, 70, 80, 90, 1000]);

  expect((await getReport(festival, 'waiting')).articles).toMatchObject([{ percentile90Seconds: 90 }]);
});

it('counts a delivery that a slow clock dates before its order as no wait', async ({ festival }) => {
  await bookWaits(festival, 'Beer', [-5]);

  expect((await getReport(festival, 'waiting')).articles).toMatchObject([{ meanSeconds: 0 }]);
});
