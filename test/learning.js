import { screen } from '@testing-library/react-native';

import questions from '../src/curriculum/generated/questions.json';
import { bindUnits } from '../src/domain/text/bindUnits';
import { press } from './renderApp';

export function getVisibleQuestion() {
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  return questions.find((question) => headings.includes(bindUnits(question.prompt)));
}

/** Answers the question on screen, and returns it. */
export async function answerQuestion(isCorrect) {
  const question = getVisibleQuestion();
  const optionIndex = (question.correctIndex + (isCorrect ? 0 : 1)) % question.options.length;
  await press(question.options[optionIndex], 'radio');
  return question;
}

/** Answers the check on screen up to Submit, with the misses first. Returns the missed questions. */
export async function answerCheck(correctCount) {
  const missedQuestions = [];
  for (let pageIndex = 0; pageIndex < 10; pageIndex += 1) {
    if (pageIndex > 0) await press('Next');
    const isCorrect = pageIndex >= 10 - correctCount;
    const question = await answerQuestion(isCorrect);
    if (!isCorrect) missedQuestions.push(question);
  }
  return missedQuestions;
}
