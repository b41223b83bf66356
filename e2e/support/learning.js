import { expect } from '@playwright/test';

import questions from '../../src/curriculum/generated/questions.json';
import { bindUnits } from '../../src/domain/text/bindUnits';
import { press } from './app';

export async function answerQuestion(page, isCorrect) {
  await expect(page.getByRole('radio')).toHaveCount(4);
  const headings = await page.getByRole('heading').allTextContents();
  const { options, correctIndex } = questions.find(({ prompt }) =>
    headings.includes(bindUnits(prompt))
  );
  await press(page, options[(correctIndex + (isCorrect ? 0 : 1)) % options.length], 'radio');
}

/** Answers and submits the check on screen. */
export async function takeCheck(page, correctCount) {
  for (let pageNumber = 1; pageNumber <= 10; pageNumber += 1) {
    await page.getByText(`Question ${pageNumber} of 10`).waitFor();
    await answerQuestion(page, pageNumber <= correctCount);
    await press(page, pageNumber < 10 ? 'Next' : 'Submit');
  }
  await page.getByRole('heading', { name: 'Your result' }).waitFor();
}
