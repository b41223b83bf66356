import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { press, renderApp, typeText } from '../../../test/renderApp';
import { askAssistant } from '../../curriculum/assistant';
import { COVERED_TOPICS, SUGGESTED_QUESTIONS } from './suggestions';

async function askQuestion(question) {
  await renderApp({ path: '/assistant' });
  await typeText('Ask about coffee', question);
  await press('Ask');
}

test('answers a suggested question', async () => {
  await renderApp({ path: '/assistant' });

  await press('How hot should steamed milk be?');

  expect(screen.getByRole('button', { name: 'Source: Milk temperature' })).toBeOnTheScreen();
});

test.each([...SUGGESTED_QUESTIONS.map(({ question }) => question), ...COVERED_TOPICS])(
  'has an answer for the suggestion %j',
  (question) => {
    expect(askAssistant(question)).not.toBeNull();
  }
);

test('marks the matching words', async () => {
  await askQuestion('what is cascara');

  expect(screen.getByText('Cascara')).toHaveStyle({ fontFamily: 'Inter_600SemiBold' });
});

test('opens the source lesson at the tier of the passage', async () => {
  await askQuestion('growing a coffee plant at home');

  await press('Source: The coffee plant');

  expect(screen.getByRole('button', { name: 'More depth' })).toBeExpanded();
});

test('leads to Upgrade from a locked source lesson', async () => {
  await askQuestion('how to use a moka pot');

  await press('Source: Immersion brewing, needs Pro');

  expect(screen.getByRole('heading', { name: 'Finish the craft' })).toBeOnTheScreen();
});

test('refuses a question on another subject and offers topics', async () => {
  await askQuestion('fix a flat tire');

  expect(screen.getByText('Not covered in the curriculum')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Steaming milk' })).toBeOnTheScreen();
});

test.each([
  ['an empty', '  ', /Type a question first/],
  ['a symbol-only', '?!☕', /Try it in words/],
  ['an overlong', 'milk '.repeat(70), /Keep it to 300 characters/],
])('explains %s question and keeps its text', async (_, question, message) => {
  await askQuestion(question);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Ask about coffee').props.value).toBe(question);
});

test('stores nothing about a question', async () => {
  await askQuestion('what is cascara');

  expect(await AsyncStorage.getAllKeys()).toEqual(['demitasse.entitlement']);
});
