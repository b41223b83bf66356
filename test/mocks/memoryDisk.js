/** The in-memory state behind the expo-file-system mock. Paths are URIs with no trailing slash. */

export const CACHE_PATH = 'file:///app/cache';
export const DOCUMENT_PATH = 'file:///app/document';

const DIRECTORY = Symbol('directory');
const DEFAULT_CAPACITY_BYTES = 2 ** 33;

// Each value is a file's Uint8Array, or DIRECTORY.
const entriesByPath = new Map();
let capacityBytes = DEFAULT_CAPACITY_BYTES;

export const getParentPath = (path) => path.slice(0, path.lastIndexOf('/'));
export const isDirectory = (path) => entriesByPath.get(path) === DIRECTORY;
export const isFile = (path) => entriesByPath.has(path) && !isDirectory(path);

export function resetDisk() {
  entriesByPath.clear();
  entriesByPath.set(CACHE_PATH, DIRECTORY).set(DOCUMENT_PATH, DIRECTORY);
  capacityBytes = DEFAULT_CAPACITY_BYTES;
}

export function listDescendantPaths(path) {
  return [...entriesByPath.keys()].filter((other) => other.startsWith(`${path}/`)).sort();
}

/** Returns the path of every file on the disk, relative to the app: `['document/photos/a.jpg']`. */
export function listFiles() {
  const rootPath = getParentPath(CACHE_PATH);
  return listDescendantPaths(rootPath)
    .filter(isFile)
    .map((path) => path.slice(rootPath.length + 1));
}

function getUsedBytes() {
  return [...entriesByPath.values()].reduce((total, entry) => total + (entry.length ?? 0), 0);
}

export const getAvailableBytes = () => capacityBytes - getUsedBytes();

/** Makes writes throw once they have added more than `byteCount` bytes. */
export function setAvailableBytes(byteCount) {
  capacityBytes = getUsedBytes() + byteCount;
}

function assertParentExists(path) {
  if (!isDirectory(getParentPath(path))) throw new Error(`The parent of ${path} does not exist`);
}

function assertExists(path) {
  if (!entriesByPath.has(path)) throw new Error(`${path} does not exist`);
}

export function createDirectory(path, { intermediates = false } = {}) {
  const parentPath = getParentPath(path);
  if (intermediates && parentPath && !isDirectory(parentPath)) {
    createDirectory(parentPath, { intermediates });
  }
  if (!intermediates) assertParentExists(path);
  entriesByPath.set(path, DIRECTORY);
}

export function readBytes(path) {
  if (!isFile(path)) throw new Error(`${path} is not a file`);
  return entriesByPath.get(path);
}

export function writeBytes(path, bytes) {
  assertParentExists(path);
  if (isDirectory(path)) throw new Error(`${path} is a directory`);
  const addedByteCount = bytes.length - (entriesByPath.get(path)?.length ?? 0);
  if (addedByteCount > getAvailableBytes()) throw new Error(`No space left to write ${path}`);
  entriesByPath.set(path, new Uint8Array(bytes));
}

export function deleteEntry(path) {
  assertExists(path);
  [path, ...listDescendantPaths(path)].forEach((other) => entriesByPath.delete(other));
}

/** Copies the entry at `sourcePath` with its descendants, or moves it if `isMove`. */
export function relocateEntry(sourcePath, targetPath, { overwrite = false, isMove = false }) {
  assertExists(sourcePath);
  assertParentExists(targetPath);
  if (entriesByPath.has(targetPath)) {
    if (!overwrite) throw new Error(`${targetPath} already exists`);
    deleteEntry(targetPath);
  }
  for (const path of [sourcePath, ...listDescendantPaths(sourcePath)]) {
    const newPath = targetPath + path.slice(sourcePath.length);
    // A move needs no free space.
    if (isMove || isDirectory(path)) entriesByPath.set(newPath, entriesByPath.get(path));
    else writeBytes(newPath, readBytes(path));
  }
  if (isMove) deleteEntry(sourcePath);
}

resetDisk();
