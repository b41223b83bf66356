import { extractTerms } from './extractTerms';

test.each([
  ['an inflection', 'tamping', 'tamp'],
  ['an accent', 'café', 'cafe'],
  ['a British spelling', 'flavour', 'flavor'],
  ['a British suffix', 'pressurised', 'pressurized'],
  ['a synonym', 'cafetière', 'French press'],
  ['an inflected synonym', 'frothing', 'foam'],
  ['a hyphen', 'pour-over', 'pourover'],
  ['a comparative', 'coarser', 'coarse'],
  ['a demonym', 'Kenyan', 'Kenya'],
])('gives %s the same terms', (_, variant, original) => {
  expect(extractTerms(variant)).toEqual(extractTerms(original));
});

test.each([
  ['cupping', 'cup'],
  ['fines', 'fine'],
  ['container', 'contain'],
])('keeps %j apart from %j', (word, unrelatedWord) => {
  expect(extractTerms(word)).not.toEqual(extractTerms(unrelatedWord));
});

test('turns a compound name into one term', () => {
  expect(extractTerms('cold brew')).toEqual(['coldbrew']);
});

test('drops stop words, numbers and quantities', () => {
  expect(extractTerms('Is 18g right for 2 shots?')).toEqual(['shot']);
});
