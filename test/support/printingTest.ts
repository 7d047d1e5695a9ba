import { expect } from 'vitest';
import { providePrinting } from './printingFixtures';
import { it as base } from './serverTest';

export const SAUSAGES = [[2, 'Sausage']];

/** The `it` of `serverTest` with a `printing` fixture. */
export const it = base.extend({ printing: providePrinting });

/** Waits until the festival's slips are in exactly `expectedStates`, in any sequence, and returns them. */
export async function waitForSlips(festival, ...expectedStates) {
  const listStates = async () => (await festival.listRows('slips')).map((slip) => slip.state).sort();
  await expect.poll(listStates, { timeout: 20_000 }).toEqual(expectedStates.toSorted());
  return festival.listRows('slips');
}

export async function postAs(festival, role, path, body) {
  return (await festival.createHttpClient(role)).post(`/festivals/${festival.festivalId}${path}`, body);
}
