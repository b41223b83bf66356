import { press, typeText } from '../support/app';
import { defineScreens } from './defineScreens';

function createScreen(name, question) {
  async function prepare(page) {
    await typeText(page, 'Ask about coffee', question);
    await press(page, 'Ask');
  }
  return { name, path: '/assistant', prepare };
}

defineScreens([
  { name: 'assistant-empty', path: '/assistant' },
  createScreen('assistant-answer', 'why is my shot so sour'),
  createScreen('assistant-locked-source', 'how do I use a moka pot'),
  createScreen('assistant-not-covered', 'fix a flat tire'),
  createScreen('assistant-no-words', '???'),
]);
