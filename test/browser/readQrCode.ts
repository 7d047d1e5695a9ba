import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Decodes the QR code that `locator` shows, from its pixels. */
export async function readQrCode(locator) {
  const { data, width, height } = PNG.sync.read(await locator.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}
