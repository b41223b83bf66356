/** Awaits `processItem(item)` for each of `items` in turn, calling `onProgress(fraction)` first. */
export async function forEachWithProgress(items, onProgress, processItem) {
  for (const [index, item] of items.entries()) {
    onProgress(index / items.length);
    // File operations are synchronous, so the progress bar can render only between them.
    await new Promise((resolve) => setTimeout(resolve));
    await processItem(item);
  }
}
