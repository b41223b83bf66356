import { correctTypo } from './correctTypo';

const WORDS = ['caffeine', 'grinder', 'peaberry', 'portafilter', 'tamper', 'time'];

test.each([
  ['swapped letters', 'grnider', 'grinder'],
  ['a missing double letter', 'peabery', 'peaberry'],
  ['a missing vowel', 'caffine', 'caffeine'],
  ['any single edit in a long word', 'portafiler', 'portafilter'],
])('corrects %s', (_, word, expectedWord) => {
  expect(correctTypo(word, WORDS)).toBe(expectedWord);
});

test('leaves a word that differs by a substituted letter', () => {
  expect(correctTypo('temper', WORDS)).toBeNull();
});

test('leaves a short word', () => {
  expect(correctTypo('tiem', WORDS)).toBeNull();
});
