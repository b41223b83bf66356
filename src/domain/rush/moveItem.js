/** Returns a copy of `items` with `item` at `toIndex`. */
export function moveItem(items, item, toIndex) {
  'worklet';
  const result = items.filter((otherItem) => otherItem !== item);
  result.splice(toIndex, 0, item);
  return result;
}
