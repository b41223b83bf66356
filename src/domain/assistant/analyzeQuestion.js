import { correctTypo } from './correctTypo';
import { createPairTerms, extractTerms, extractWords, getStem, joinStems } from './extractTerms';

// A term that the lessons use weighs from about 0.5 to 15. These weights are on the same scale.
const UNKNOWN_MODIFIER_WEIGHT = 3;
const UNKNOWN_NOUN_WEIGHT = 16;
const PROPER_NOUN_WEIGHT = 35;
const OFF_TOPIC_WEIGHT = 45;
const MISSING_SUBJECT_WEIGHT = 8;
// With no coffee word in the question, an unfamiliar word is more likely to be its subject.
const MISSING_SUBJECT_FACTOR = 2;

// Bounds the time spent on a question full of unknown words.
const MAX_CORRECTION_COUNT = 3;

// Suffixes of verbs, adjectives and adverbs, which describe a subject and do not name one.
const MODIFIER_SUFFIX = /(ly|ed|ing|[ai]ble|ive|ous|ful|less|ness|ish|est|i[sz]e|ify)s?$/;

function extractCorrectedWords(question, lexicon) {
  const words = extractWords(question);
  const unknownWords = words.filter((word) => !lexicon.entryByTerm.has(getStem(word)));
  const correctableWords = unknownWords.slice(0, MAX_CORRECTION_COUNT);
  const correctWord = (word) =>
    (correctableWords.includes(word) && correctTypo(word, lexicon.spellings)) || word;
  return words.map(correctWord);
}

/** Returns the terms of words that look like a brand, place or model: "Lisbon", "ec155". */
function findProperNouns(question) {
  const words = question.trim().split(/\s+/);
  const isTitleCase = words.every((word) => word.length < 5 || !/^[a-z]/.test(word));
  const properNouns = words.filter(
    (word, index) => /\d/.test(word) || (index > 0 && !isTitleCase && /^[A-Z]/.test(word))
  );
  return properNouns.flatMap(extractTerms);
}

function getUnknownWeight(word, properNouns) {
  if (properNouns.includes(getStem(word))) return PROPER_NOUN_WEIGHT;
  return MODIFIER_SUFFIX.test(word) ? UNKNOWN_MODIFIER_WEIGHT : UNKNOWN_NOUN_WEIGHT;
}

function hasCoffeeSubject(terms, lexicon) {
  return [...terms, ...createPairTerms(terms)].some((term) => lexicon.subjectTerms.has(term));
}

function hasOffTopicPhrase(question, lexicon) {
  const stems = ` ${joinStems(question)} `;
  return lexicon.offTopicPhrases.some((phrase) => stems.includes(` ${phrase} `));
}

/**
 * Returns the query for `question`: its `terms` in order, `weightByTerm` for those that a passage
 * can match, and `penaltyWeight`, the total weight of everything that suggests another subject.
 */
export function analyzeQuestion(question, lexicon) {
  const words = extractCorrectedWords(question, lexicon);
  const terms = words.map(getStem);
  const properNouns = findProperNouns(question);
  const hasSubject = hasCoffeeSubject(terms, lexicon);
  const unknownFactor = hasSubject ? 1 : MISSING_SUBJECT_FACTOR;

  const weightByTerm = new Map();
  let penaltyWeight = hasSubject ? 0 : MISSING_SUBJECT_WEIGHT;
  if (hasOffTopicPhrase(question, lexicon)) penaltyWeight += OFF_TOPIC_WEIGHT;

  for (const word of new Set(words)) {
    const entry = lexicon.entryByTerm.get(getStem(word));
    if (!entry) {
      penaltyWeight += unknownFactor * getUnknownWeight(word, properNouns);
    } else if (entry.kind === 'offTopic') {
      penaltyWeight += OFF_TOPIC_WEIGHT;
    } else if (!hasSubject && lexicon.everydayTerms.includes(getStem(word))) {
      penaltyWeight += UNKNOWN_NOUN_WEIGHT * unknownFactor;
    } else {
      weightByTerm.set(getStem(word), entry.weight);
    }
  }
  return { terms, weightByTerm, penaltyWeight };
}
