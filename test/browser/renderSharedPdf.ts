import { extractText } from 'unpdf';

/** Prints the document that the app shared last to `test-results/documents/<name>.pdf` and returns each page's text. */
export async function renderSharedPdf(app, name) {
  const html = await app.page.locator('#shared-pdf').evaluate((frame) => (frame.remove(), frame.srcdoc));
  const page = await app.page.context().newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ path: `test-results/documents/${name}.pdf`, preferCSSPageSize: true });
  await page.close();
  return (await extractText(new Uint8Array(pdf))).text;
}
