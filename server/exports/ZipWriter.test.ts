import { randomBytes } from 'node:crypto';
import { mapValues, range } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { ZipWriter } from './ZipWriter';

it('keeps two files intact that are written in alternating large parts', async () => {
  const parts = range(20).map(() => randomBytes(100_000).toString('hex'));
  const zip = new ZipWriter();
  const [large, small] = [zip.openFile('large.csv'), zip.openFile('small.csv')];
  const chunks = [];

  for (const part of parts) {
    large.appendText(part);
    small.appendText('ä');
    chunks.push(await zip.takeOutput());
  }
  chunks.push(await zip.close());

  const files = mapValues(unzipSync(Buffer.concat(chunks)), (bytes) => strFromU8(bytes));
  expect(files).toEqual({ 'large.csv': parts.join(''), 'small.csv': 'ä'.repeat(20) });
});
