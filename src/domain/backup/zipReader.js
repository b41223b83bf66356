// Reads a ZIP file through its central directory, one entry at a time. fflate's `unzipSync` needs
// the whole file in memory, and its streaming `Unzip` finds the end of an entry by searching for a
// signature, which JPEG data can contain. Offsets are from sections 4.3.7 to 4.3.16 of APPNOTE.TXT.
import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';

import { BackupError } from './BackupError';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const DEFLATE_METHOD = 8;
const MAX_DIRECTORY_BYTES = 8_000_000;

const createView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function readRecord(file, offset, { signature, size }, errorCode = 'damaged') {
  const view =
    offset >= 0 && offset + size <= file.size ? createView(file.readRange(offset, size)) : null;
  if (view?.getUint32(0, true) !== signature) {
    throw new BackupError(errorCode, `Expected signature ${signature} at offset ${offset}`);
  }
  return {
    getUint16: (index) => view.getUint16(index, true),
    getUint32: (index) => view.getUint32(index, true),
  };
}

function computeCrc(bytes) {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

/** Lists the entries of `file`, which is `{ size, readRange(offset, length) }`. */
export function listZipEntries(file) {
  readRecord(file, 0, LOCAL_HEADER, 'foreign');
  const endRecord = readRecord(file, file.size - END_RECORD.size, END_RECORD);
  const directorySize = endRecord.getUint32(12);
  if (directorySize > MAX_DIRECTORY_BYTES) {
    throw new BackupError(
      'tooLarge',
      `Directory of ${directorySize} bytes exceeds ${MAX_DIRECTORY_BYTES}`
    );
  }
  const bytes = file.readRange(endRecord.getUint32(16), directorySize);
  const directory = {
    size: bytes.length,
    readRange: (offset, length) => bytes.subarray(offset, offset + length),
  };

  let offset = 0;
  return Array.from({ length: endRecord.getUint16(10) }, () => {
    const header = readRecord(directory, offset, DIRECTORY_HEADER);
    const path = strFromU8(
      directory.readRange(offset + DIRECTORY_HEADER.size, header.getUint16(28))
    );
    offset +=
      DIRECTORY_HEADER.size + header.getUint16(28) + header.getUint16(30) + header.getUint16(32);
    return {
      path,
      isDeflated: header.getUint16(10) === DEFLATE_METHOD,
      crc: header.getUint32(16),
      storedSize: header.getUint32(20),
      size: header.getUint32(24),
      headerOffset: header.getUint32(42),
    };
  });
}

/** Returns the bytes of `entry`, and never more than `entry.size`. Throws if its checksum fails. */
export function readZipEntry(file, entry) {
  const header = readRecord(file, entry.headerOffset, LOCAL_HEADER);
  const dataOffset =
    entry.headerOffset + LOCAL_HEADER.size + header.getUint16(26) + header.getUint16(28);
  const storedBytes = file.readRange(dataOffset, entry.storedSize);
  const bytes = entry.isDeflated
    ? inflateSync(storedBytes, { out: new Uint8Array(entry.size) })
    : storedBytes;
  if (computeCrc(bytes) !== entry.crc)
    throw new BackupError('damaged', `Entry ${entry.path} fails its CRC-32`);
  return bytes;
}
