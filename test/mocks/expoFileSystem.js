/**
 * An in-memory expo-file-system (SDK 57). Where iOS and Android differ it takes the stricter
 * behavior: for example, only Android creates a missing file on `open`, so this mock throws.
 */
import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

import * as disk from './memoryDisk';

const EncodingType = { UTF8: 'utf8', Base64: 'base64' };

export const FileMode = {
  ReadWrite: 'rw',
  ReadOnly: 'r',
  WriteOnly: 'w',
  Append: 'wa',
  Truncate: 'wt',
};

/** Joins like `Paths.join`, which resolves `..` segments. */
function joinPath(parts) {
  const uri = parts.map((part) => part.uri ?? part).join('/');
  const [, scheme, pathname] = uri.match(/^(\w+:\/\/)(.*)$/) ?? [];
  if (!scheme) throw new Error(`${uri} is not an absolute URI`);
  return scheme + posix.normalize(pathname).replace(/\/$/, '');
}

class FileHandle {
  constructor(path, mode) {
    const byteCount = disk.readBytes(path).length;
    if (mode === FileMode.Truncate) disk.writeBytes(path, []);
    this.path = path;
    this.mode = mode;
    this.offset = mode === FileMode.Append ? byteCount : 0;
  }

  get size() {
    return this.offset === null ? null : disk.readBytes(this.path).length;
  }

  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(length) {
    this.assertAllows('r');
    const bytes = disk.readBytes(this.path).slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes) {
    this.assertAllows('w');
    const oldBytes = disk.readBytes(this.path);
    const newBytes = new Uint8Array(Math.max(oldBytes.length, this.offset + bytes.length));
    newBytes.set(oldBytes);
    newBytes.set(bytes, this.offset);
    disk.writeBytes(this.path, newBytes);
    this.offset += bytes.length;
  }

  close() {
    this.offset = null;
  }

  assertAllows(access) {
    if (this.offset === null) throw new Error(`The handle of ${this.path} is closed`);
    if (!this.mode.includes(access)) throw new Error(`Mode ${this.mode} forbids access ${access}`);
  }
}

class Entry {
  constructor(...parts) {
    this.path = joinPath(parts);
  }

  get name() {
    return posix.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(disk.getParentPath(this.path));
  }

  /** Throws if the entry does not exist. */
  delete() {
    disk.deleteEntry(this.path);
  }

  copySync(destination, options) {
    disk.relocateEntry(this.path, this.getTargetPath(destination), { ...options });
  }

  /** After a move, this object refers to the new location. */
  moveSync(destination, options) {
    const targetPath = this.getTargetPath(destination);
    disk.relocateEntry(this.path, targetPath, { ...options, isMove: true });
    this.path = targetPath;
  }

  async copy(destination, options) {
    await Promise.resolve();
    this.copySync(destination, options);
  }

  async move(destination, options) {
    await Promise.resolve();
    this.moveSync(destination, options);
  }

  rename(newName) {
    const targetPath = joinPath([this.parentDirectory, newName]);
    disk.relocateEntry(this.path, targetPath, { isMove: true });
    this.path = targetPath;
  }

  /** As with `mv`, a directory goes inside a `destination` that exists, or else becomes it. */
  getTargetPath(destination) {
    if (destination instanceof File) {
      if (this instanceof Directory) throw new Error(`Cannot relocate ${this.uri} to a file`);
      return destination.path;
    }
    const isInside = this instanceof File || destination.exists;
    return isInside ? joinPath([destination, this.name]) : destination.path;
  }
}

export class File extends Entry {
  get uri() {
    return this.path;
  }

  get exists() {
    return disk.isFile(this.path);
  }

  get extension() {
    return posix.extname(this.path);
  }

  get size() {
    return this.exists ? disk.readBytes(this.path).length : null;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    disk.writeBytes(this.path, []);
  }

  /** Creates the file if it is missing, but not its parent directory. */
  write(content, { encoding = EncodingType.UTF8, append = false } = {}) {
    const bytes = typeof content === 'string' ? Buffer.from(content, encoding) : content;
    const keptBytes = append && this.exists ? [this.bytesSync()] : [];
    disk.writeBytes(this.path, Buffer.concat([...keptBytes, Buffer.from(bytes)]));
  }

  open(mode = FileMode.ReadWrite) {
    return new FileHandle(this.path, mode);
  }

  bytesSync() {
    return disk.readBytes(this.path).slice();
  }

  textSync() {
    return Buffer.from(this.bytesSync()).toString('utf8');
  }

  base64Sync() {
    return Buffer.from(this.bytesSync()).toString('base64');
  }

  async bytes() {
    return this.bytesSync();
  }

  async text() {
    return this.textSync();
  }

  async base64() {
    return this.base64Sync();
  }
}

export class Directory extends Entry {
  get uri() {
    return `${this.path}/`;
  }

  get exists() {
    return disk.isDirectory(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    disk.createDirectory(this.path, { intermediates });
  }

  /** Throws if the directory does not exist. */
  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return disk
      .listDescendantPaths(this.path)
      .filter((path) => disk.getParentPath(path) === this.path)
      .map((path) => (disk.isDirectory(path) ? new Directory(path) : new File(path)));
  }
}

export const Paths = {
  get cache() {
    return new Directory(disk.CACHE_PATH);
  },

  get document() {
    return new Directory(disk.DOCUMENT_PATH);
  },

  get availableDiskSpace() {
    return disk.getAvailableBytes();
  },
};
