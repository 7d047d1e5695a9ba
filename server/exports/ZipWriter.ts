import { once } from 'node:events';
import { finished } from 'node:stream/promises';
import { constants, crc32, createDeflateRaw } from 'node:zlib';
import { Zip, type ZipInputFile } from 'fflate';

const DEFLATE_METHOD = 8;
/** zlib needs a turn of the event loop for each output chunk. */
const OUTPUT_CHUNK_BYTES = 256 * 1024;

/** A file of the archive. Node's zlib compresses it off the main thread, which keeps serving sales. */
export class ZipEntry implements ZipInputFile {
  readonly compression = DEFLATE_METHOD;
  size = 0;
  crc = 0;
  ondata: ZipInputFile['ondata'];
  private pendingText = '';
  private readonly deflate = createDeflateRaw({ level: constants.Z_BEST_SPEED, chunkSize: OUTPUT_CHUNK_BYTES });

  constructor(readonly filename: string) {
    this.deflate.on('data', (chunk: Uint8Array<ArrayBuffer>) => this.ondata?.(null, chunk, false));
  }

  appendText(text: string): void {
    this.pendingText += text;
  }

  async compressPendingText(): Promise<void> {
    if (this.pendingText === '') return;
    const bytes = Buffer.from(this.pendingText);
    this.pendingText = '';
    this.size += bytes.length;
    this.crc = crc32(bytes, this.crc);
    // Waiting for the previous write, not this one, lets the caller format more rows while zlib works.
    if (this.deflate.writableNeedDrain) await once(this.deflate, 'drain');
    this.deflate.write(bytes);
  }

  async close(): Promise<void> {
    await this.compressPendingText();
    await finished(this.deflate.end());
    this.ondata?.(null, new Uint8Array(), true);
  }
}

/** Writes several files at once. The first open one is streamed, and the others wait in compressed form. */
export class ZipWriter {
  private readonly output: Uint8Array[] = [];
  private readonly openEntries: ZipEntry[] = [];
  private readonly zip = new Zip();
  /** Resolves after the last byte, or with the error that ended the archive. */
  private readonly outcome = new Promise<Error | null>((resolve) => {
    this.zip.ondata = (error, chunk, isFinal) => {
      if (!error) this.output.push(chunk);
      if (error || isFinal) resolve(error);
    };
  });

  async addFile(fileName: string, text: string): Promise<void> {
    const entry = new ZipEntry(fileName);
    this.zip.add(entry);
    entry.appendText(text);
    await entry.close();
  }

  openFile(fileName: string): ZipEntry {
    const entry = new ZipEntry(fileName);
    this.zip.add(entry);
    this.openEntries.push(entry);
    return entry;
  }

  /** Compresses what was appended, and returns the bytes of the archive that are ready. */
  async takeOutput(): Promise<Buffer> {
    await Promise.all(this.openEntries.map((entry) => entry.compressPendingText()));
    return Buffer.concat(this.output.splice(0));
  }

  /** Returns the rest of the archive. */
  async close(): Promise<Buffer> {
    await Promise.all(this.openEntries.map((entry) => entry.close()));
    this.zip.end();
    const error = await this.outcome;
    if (error) throw error;
    return this.takeOutput();
  }
}
