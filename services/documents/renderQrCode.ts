import { Html } from '@wimpel/domain/documents/html';
import { toString as renderToString } from 'qrcode';

/** Returns an SVG that fills the width of its parent. */
export async function renderQrCode(text: string): Promise<Html> {
  return new Html(await renderToString(text, { type: 'svg', margin: 2 }));
}
