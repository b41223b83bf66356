import { Zip, ZipPassThrough } from 'fflate';

import { BackupError } from './BackupError';

/** Below the 4 GiB at which a ZIP file needs the Zip64 extension. */
export const MAX_ARCHIVE_BYTES = 4_000_000_000;

/** Returns `{ addEntry(path, bytes), finish() }`, which stream a ZIP file to `appendBytes`. */
export function createZipWriter(appendBytes) {
  const chunks = [];
  let byteCount = 0;
  const zip = new Zip((error, chunk) => chunks.push(error ?? chunk));

  function flushChunks() {
    for (const chunk of chunks.splice(0)) {
      if (chunk instanceof Error) throw chunk;
      byteCount += chunk.length;
      if (byteCount > MAX_ARCHIVE_BYTES)
        throw new BackupError('tooLarge', `Archive exceeds ${MAX_ARCHIVE_BYTES} bytes`);
      appendBytes(chunk);
    }
  }

  return {
    // Entries are stored uncompressed: nearly all of the bytes are JPEG data.
    addEntry(path, bytes) {
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      entry.push(bytes, true);
      flushChunks();
    },

    finish() {
      zip.end();
      flushChunks();
    },
  };
}
