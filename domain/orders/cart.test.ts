import { expect, it } from 'vitest';
import {
  addUnit,
  DEFAULT_LINE_OPTIONS,
  getLineKey,
  groupCartLines,
  removeUnit,
  setLineOptions,
  toggleNotePreset,
  togglePresetInNote,
} from './cart';

const sausage = { articleId: 'sausage', ...DEFAULT_LINE_OPTIONS };

it('groups equal units into one line', () => {
  expect(groupCartLines([sausage, { ...sausage, articleId: 'beer' }, sausage])).toMatchObject([{ qty: 2 }, { qty: 1 }]);
});

it('applies a note preset to the last unit only', () => {
  const cart = toggleNotePreset([sausage, sausage], 'No mustard');

  expect(cart.map((unit) => unit.note)).toEqual([null, 'No mustard']);
});

it('removes one preset from the middle of a note', () => {
  expect(togglePresetInNote('Well done, Ketchup, Mayo', 'Ketchup')).toBe('Well done, Mayo');
});

it('clears the note when its only preset is toggled off', () => {
  expect(toggleNotePreset([{ ...sausage, note: 'Ketchup' }], 'Ketchup')).toEqual([sausage]);
});

it('removes the most recently added matching unit', () => {
  expect(removeUnit([sausage, { ...sausage, note: 'Ketchup' }], (unit) => unit.articleId === 'sausage')).toEqual([
    sausage,
  ]);
});

it('applies options to part of a line', () => {
  const cart = setLineOptions([sausage, sausage, sausage], getLineKey(sausage), 2, {
    ...DEFAULT_LINE_OPTIONS,
    takeAway: true,
  });

  expect(cart.map((unit) => unit.takeAway)).toEqual([false, true, true]);
});

it('refuses unit 1,000 of an article', () => {
  expect(() => addUnit(Array(999).fill(sausage), sausage)).toThrow('exceeds 999');
});
