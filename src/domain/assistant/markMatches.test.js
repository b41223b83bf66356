import { extractTerms } from './extractTerms';
import { markMatches } from './markMatches';

const getMarkedWords = (text, question) =>
  markMatches(text, extractTerms(question))
    .filter((run) => run.isMatch)
    .map((run) => run.text);

test('marks the words that share a stem with the question', () => {
  expect(markMatches('Sour shots, again.', extractTerms('shot'))).toEqual([
    { text: 'Sour ', isMatch: false },
    { text: 'shots', isMatch: true },
    { text: ', again.', isMatch: false },
  ]);
});

test('marks every word of a compound name, and not its words elsewhere', () => {
  expect(getMarkedWords('A French press: press slowly.', 'cafetière')).toEqual(['French', 'press']);
});
