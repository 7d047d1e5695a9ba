import type { Adapters, SharedFile } from '@/types/adapters';

/** The name becomes part of a path on the device, so it cannot start with a dot or hold a slash. */
const FILE_NAME_PATTERN = /^attachment; filename="(\w[\w.-]*)"$/;

export interface DownloadOptions {
  fetch: Adapters['fetchStream'];
  onProgress: (receivedBytes: number) => void;
}

function joinChunks(chunks: Uint8Array[], byteLength: number): Uint8Array {
  const content = new Uint8Array(byteLength);
  let offset = 0;
  for (const chunk of chunks) {
    content.set(chunk, offset);
    offset += chunk.length;
  }
  return content;
}

/** Throws if the response breaks off or is no attachment, such as a captive portal's page. */
export async function readDownload(response: Response, onProgress: DownloadOptions['onProgress']): Promise<SharedFile> {
  const fileName = FILE_NAME_PATTERN.exec(response.headers.get('content-disposition') ?? '')?.[1];
  const mimeType = response.headers.get('content-type')?.split(';')[0];
  if (!fileName || !mimeType || !response.body) throw new Error('response is not an attachment');

  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  let receivedBytes = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
    receivedBytes += result.value.length;
    onProgress(receivedBytes);
  }
  return { fileName, mimeType, content: joinChunks(chunks, receivedBytes) };
}
