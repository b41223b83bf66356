import { press, typeText } from '../support/app';
import { defineScreens } from './defineScreens';

const NEW_BLEND = { path: '/tools/blend', billing: 'yearly' };
const SAVED_BLEND = {
  path: '/tools/blend?blendId=blend-2',
  billing: 'yearly',
  scenario: 'courseInProgress',
};

defineScreens([
  { name: 'blend-new', ...NEW_BLEND },
  { name: 'blend-edit', ...SAVED_BLEND },
  {
    name: 'blend-remainder',
    ...SAVED_BLEND,
    prepare: (page) => typeText(page.getByRole('group', { name: 'Guji natural' }), 'Share', '12.5'),
  },
  {
    name: 'blend-pricing',
    ...SAVED_BLEND,
    async prepare(page) {
      await typeText(page, 'Margin', '95');
      await page.getByText('Margin is the share').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'blend-breakdown',
    ...SAVED_BLEND,
    getTarget: (page) => page.getByText('Where the price goes').locator('..'),
  },
  { name: 'blend-list-empty', ...NEW_BLEND, prepare: (page) => press(page, 'Saved blends') },
  {
    name: 'blend-list',
    ...NEW_BLEND,
    scenario: 'courseInProgress',
    prepare: (page) => press(page, 'Saved blends'),
  },
]);
