import type { PdfDocument, SharedFile } from '@/types/adapters';

const FRAME_ID = 'shared-pdf';

export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Opens the browser's print dialog, which can save the PDF. */
export async function sharePdf({ html }: PdfDocument): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: absolute; width: 0; height: 0; border: 0';
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}
