import { press, typeText } from '../support/app';
import { defineScreens } from './defineScreens';

const path = '/tools/cupping';
const scenario = 'courseInProgress';
const openHistory = (page) => press(page, 'Past sessions');

defineScreens([
  { name: 'cupping-new', path },
  { name: 'cupping-edit', path: `${path}?sessionId=cupping-3`, scenario },
  {
    name: 'cupping-invalid',
    path,
    prepare: (page) => typeText(page, 'Sample name', 'Gesha washed lot 7 '.repeat(5)),
  },
  {
    name: 'cupping-saved',
    path,
    async prepare(page) {
      await typeText(page, 'Sample name', 'Huila washed');
      await press(page, 'Increase overall');
      await press(page, 'Save');
      await page.getByRole('button', { name: 'Saved' }).waitFor();
    },
  },
  { name: 'cupping-history', path, scenario, prepare: openHistory },
  { name: 'cupping-history-empty', path, prepare: openHistory },
]);
