/** `code` is 'foreign', 'damaged', 'newerVersion', 'tooLarge' or 'unexpectedPath'. */
export class BackupError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}
