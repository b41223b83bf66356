/** `code` is 'readFailed', 'newerVersion' or 'tooLarge'. */
export class StorageError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'StorageError';
    this.code = code;
  }
}
