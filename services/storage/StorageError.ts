/** The device could not write to its storage, usually because it is full. */
export class StorageError extends Error {
  override name = 'StorageError';
  readonly code = 'storageFull';
}
