import { CACHE_PATH, writeBytes } from './memoryDisk';

export const Orientation = { portrait: 'portrait', landscape: 'landscape' };

export const printAsync = jest.fn(async () => {});

/** Writes the HTML in place of a PDF, so that tests can read what was printed. */
export const printToFileAsync = jest.fn(async ({ html }) => {
  const uri = `${CACHE_PATH}/print-output.pdf`;
  writeBytes(uri, Buffer.from(html));
  return { uri, numberOfPages: 1 };
});
