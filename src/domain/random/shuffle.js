/** Returns a Fisher–Yates permutation of `items`. `getRandomNumber` returns a value in [0, 1). */
export function shuffleItems(items, getRandomNumber) {
  const result = [...items];
  for (let index = result.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(getRandomNumber() * (index + 1));
    [result[index], result[swapIndex]] = [result[swapIndex], result[index]];
  }
  return result;
}
