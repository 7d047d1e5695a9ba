import { noop } from 'es-toolkit';
import { expect, it, vi } from 'vitest';
import { readDownload } from './readDownload';

function createResponse(chunks, fileName = 'export.csv') {
  const headers = {
    'content-type': 'text/csv; charset=windows-1252',
    'content-disposition': `attachment; filename="${fileName}"`,
  };
  return new Response(ReadableStream.from(chunks), { headers });
}

it('joins the parts and reports the progress after each', async () => {
  const onProgress = vi.fn();

  const file = await readDownload(createResponse([Uint8Array.of(1, 2), Uint8Array.of(3)]), onProgress);

  expect(file).toEqual({ fileName: 'export.csv', mimeType: 'text/csv', content: Uint8Array.of(1, 2, 3) });
  expect(onProgress.mock.calls).toEqual([[2], [3]]);
});

it('refuses a captive portal’s page', async () => {
  await expect(readDownload(new Response('<html>'), noop)).rejects.toThrow('not an attachment');
});

it('refuses a file name that is a path', async () => {
  await expect(readDownload(createResponse([], '../export.csv'), noop)).rejects.toThrow('not an attachment');
});
