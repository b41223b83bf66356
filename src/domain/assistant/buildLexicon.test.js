import { buildLexicon } from './buildLexicon';

const LESSONS = [
  { id: 'foam', title: 'Foam', keywords: ['drainage', 'protein', 'big bubbles'] },
  { id: 'milk', title: 'Milk', keywords: [] },
];
const CHUNKS = [
  { lessonId: 'foam', terms: ['milk', 'drainag', 'protein', 'crema', 'film', 'big'] },
  { lessonId: 'foam', terms: ['milk', 'drainag'] },
  { lessonId: 'milk', terms: ['milk', 'protein', 'crema', 'film', 'big'] },
  { lessonId: 'milk', terms: ['milk'] },
];
const entryByTerm = new Map(buildLexicon(LESSONS, CHUNKS).entries);

test.each([
  ['a rare term above a frequent one', 'protein', 'milk'],
  ['a term of one lesson above an equally rare term of two', 'drainag', 'protein'],
  ['a specialist word above an equally rare keyword', 'crema', 'protein'],
  ['a keyword above an equally rare word that is not one', 'protein', 'film'],
  ['any word of the lessons above an equally rare general word', 'film', 'big'],
])('weighs %s', (_, heavierTerm, lighterTerm) => {
  expect(entryByTerm.get(heavierTerm).weight).toBeGreaterThan(entryByTerm.get(lighterTerm).weight);
});

test('keeps a general word general inside a longer keyword', () => {
  expect(entryByTerm.get('big').kind).toBe('general');
});
