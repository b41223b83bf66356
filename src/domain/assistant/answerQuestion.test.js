import fc from 'fast-check';

import { askAssistant } from '../../curriculum/assistant';
import { extractTerms } from './extractTerms';
import { markMatches } from './markMatches';

const getLessonId = (question) => askAssistant(question)?.chunk.lessonId ?? null;

test.each([
  ['an inflection', 'tamping', 'tamp'],
  ['an accent', 'café', 'cafe'],
  ['a British spelling', 'flavour', 'flavor'],
  ['a British suffix', 'pressurised', 'pressurized'],
  ['a synonym', 'cafetière', 'French press'],
  ['a hyphen', 'pour-over', 'pourover'],
])('gives %s the same terms', (_, variant, original) => {
  expect(extractTerms(variant)).toEqual(extractTerms(original));
});

test.each(['what is a peabery', 'what is a paeberry'])('corrects the typo in %j', (question) => {
  expect(getLessonId(question)).toBe('coffee-plant');
});

test('does not find the flat white for a flat tire', () => {
  expect([getLessonId('flat white'), getLessonId('fix a flat tire')]).toEqual([
    'espresso-menu',
    null,
  ]);
});

test('lowers the score for a word that the curriculum never uses', () => {
  expect(askAssistant('cascara tea zeppelin')?.score ?? 0).toBeLessThan(
    askAssistant('cascara tea').score
  );
});

test('refuses a question of stop words only', () => {
  expect(askAssistant('what is it')).toBeNull();
});

test('answers any text with a score from 0.2 to 1 and up to two other lessons, or refuses', () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom('milk', 'grind', 'constructor', '__proto__', 'roast', 'why'),
    fc.string({ unit: 'grapheme' })
  );
  fc.assert(
    fc.property(fc.array(wordArbitrary), (words) => {
      const answer = askAssistant(words.join(' '));
      if (answer === null) return true;
      const { chunk, score, relatedLessonIds } = answer;
      return (
        score >= 0.2 &&
        score <= 1 &&
        relatedLessonIds.length <= 2 &&
        !relatedLessonIds.includes(chunk.lessonId)
      );
    })
  );
});

test('marks the words that share a stem with the question', () => {
  expect(markMatches('Sour shots, again.', extractTerms('shot'))).toEqual([
    { text: 'Sour ', isMatch: false },
    { text: 'shots', isMatch: true },
    { text: ', again.', isMatch: false },
  ]);
});
