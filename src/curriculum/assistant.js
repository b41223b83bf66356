import { answerQuestion } from '../domain/assistant/answerQuestion';
import { openIndex } from '../domain/assistant/openIndex';

let index;

/** Answers `question` from the lessons, loading their index on the first call. */
export function askAssistant(question) {
  index ??= openIndex(require('./generated/assistantIndex.json'));
  return answerQuestion(question, index);
}
