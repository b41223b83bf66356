import { answerQuestion } from '../domain/assistant/answerQuestion';
import { openIndex } from '../domain/assistant/openIndex';

let index;

/** Returns the index of the lessons, which the first call loads. */
export function loadAssistantIndex() {
  index ??= openIndex(require('./generated/assistantIndex.json'));
  return index;
}

export function askAssistant(question) {
  return answerQuestion(question, loadAssistantIndex());
}
