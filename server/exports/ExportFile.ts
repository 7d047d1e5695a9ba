import type { Readable } from 'node:stream';

export interface ExportFile {
  fileName: string;
  contentType: string;
  content: Uint8Array | Readable;
}
