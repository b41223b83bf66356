/**
 * Returns the expected score, from 0 to 1, of always choosing the option whose length
 * `selectLength` (`Math.max` or `Math.min`) returns. Ties are broken at random.
 */
export function scoreLengthStrategy(questions, selectLength) {
  let total = 0;
  for (const { options, correctIndex } of questions) {
    const lengths = options.map((option) => option.length);
    const selectedLength = selectLength(...lengths);
    if (lengths[correctIndex] === selectedLength) {
      total += 1 / lengths.filter((length) => length === selectedLength).length;
    }
  }
  return total / questions.length;
}
