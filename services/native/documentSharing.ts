import { delay } from 'es-toolkit';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE_MARGIN_POINTS } from '@/services/documents/createPdfDocument';
import type { PdfDocument, SharedFile } from '@/types/adapters';

const A4_POINTS = { width: 595, height: 842 };
const SHARE_SHEET_OPEN_MS = 1000;

export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  // On iOS, `shareAsync` does not settle when the user chooses a target and then cancels it.
  await Promise.race([shareAsync(file.uri, { mimeType }), delay(SHARE_SHEET_OPEN_MS)]);
}

export async function sharePdf({ fileName, html }: PdfDocument): Promise<void> {
  // iOS ignores the margins of CSS `@page`, and Android ignores these.
  const margin = PAGE_MARGIN_POINTS;
  const { uri } = await printToFileAsync({
    html,
    ...A4_POINTS,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  });
  const printedFile = new File(uri);
  const content = await printedFile.bytes();
  printedFile.delete();
  await shareFile({ fileName, mimeType: 'application/pdf', content });
}
