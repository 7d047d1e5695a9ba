import { inflateSync } from 'node:zlib';
import { chunk } from 'es-toolkit';
import jsQR from 'jsqr';

const RGB_IMAGE_PATTERN = /\/ColorSpace \/DeviceRGB[^]*?stream\n([^]*?)\nendstream/;

/** Decodes the square image in a PDF from pdfkit. unpdf's `extractImages` needs a newer Node than version 20. */
export function readPdfQrCode(pdf) {
  const [, compressedPixels] = pdf.toString('latin1').match(RGB_IMAGE_PATTERN);
  const pixels = chunk([...inflateSync(Buffer.from(compressedPixels, 'latin1'))], 3);
  const sideLength = Math.sqrt(pixels.length);
  return jsQR(Uint8ClampedArray.from(pixels.flatMap((rgb) => [...rgb, 255])), sideLength, sideLength)?.data;
}
