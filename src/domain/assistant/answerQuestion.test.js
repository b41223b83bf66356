import fc from 'fast-check';

import { askAssistant } from '../../curriculum/assistant';
import { lexicon } from '../../curriculum/generated/assistantIndex.json';
import { extractTerms } from './extractTerms';
import { COFFEE_WORDS } from './vocabulary/coffeeWords';
import { GENERAL_WORDS } from './vocabulary/generalWords';
import { OFF_TOPIC_WORDS } from './vocabulary/offTopicWords';

const getLessonId = (question) => askAssistant(question)?.chunk.lessonId ?? null;
const getScore = (question) => askAssistant(question)?.score ?? 0;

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
  expect(getScore('cascara tea zeppelin')).toBeLessThan(getScore('cascara tea'));
});

test.each([
  ['a general word', 'cascara tea dilemma', 'an unknown noun', 'cascara tea zeppelin'],
  ['an unknown adverb', 'cascara tea gleefully', 'an unknown noun', 'cascara tea zeppelin'],
  ['an unknown noun', 'cascara fruit zeppelin', 'a proper noun', 'cascara fruit Zeppelin'],
])('scores %s (%j) above %s (%j)', (_, lighterQuestion, __, heavierQuestion) => {
  expect(getScore(lighterQuestion)).toBeGreaterThan(getScore(heavierQuestion));
});

test('does not take the words of a title-case question for proper nouns', () => {
  expect(getScore('Cascara Fruit Zeppelin')).toBe(getScore('cascara fruit zeppelin'));
});

test.each([
  ['stop words only', 'what is it'],
  ['a health word', 'does espresso cause migraines'],
  ['a machine brand', 'my krups grinder is stuck'],
  ['a shopping phrase', 'where to buy espresso cups'],
])('refuses a question with %s', (_, question) => {
  expect(askAssistant(question)).toBeNull();
});

test('matches an everyday word only in a question about coffee', () => {
  expect([getLessonId('coffee smells of potato'), getLessonId('potato smells')]).toEqual([
    'defects-and-triangulation',
    null,
  ]);
});

test('answers a term that one passage explains and no keyword lists', () => {
  expect(getLessonId('what is a thermoblock')).toBe('machine-and-grinder');
});

test('prefers the passage whose heading repeats the question', () => {
  expect(askAssistant('how to backflush an espresso machine').chunk.heading).toBe(
    'How to backflush'
  );
});

test('leaves out a lesson that matches only a common word of the question', () => {
  expect(askAssistant('coffee cascara').relatedLessonIds).toEqual([]);
});

test('lists no off-topic word that shares a stem with a keyword, coffee word or general word', () => {
  const keywordTerms = Object.values(lexicon.keywordsByLessonId).flat(2);
  const otherTerms = new Set([
    ...keywordTerms,
    ...extractTerms(`${COFFEE_WORDS} ${GENERAL_WORDS}`),
  ]);

  expect(extractTerms(OFF_TOPIC_WORDS).filter((term) => otherTerms.has(term))).toEqual([]);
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
