import { press, typeText } from '../support/app';
import { defineScreens } from './defineScreens';

const EMPTY_LAB = { path: '/tools/lab', billing: 'yearly' };
const USED_LAB = { ...EMPTY_LAB, scenario: 'courseInProgress' };

async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await typeText(page, label, text);
}

function enterBrew(tdsText, beverageText, doseText) {
  return (page) => fillFields(page, { TDS: tdsText, Beverage: beverageText, Dose: doseText });
}

const openWater = (page) => press(page, 'Water', 'radio');

defineScreens([
  { name: 'lab-empty', ...EMPTY_LAB },
  { name: 'lab-ideal', ...USED_LAB, prepare: enterBrew('1.35', '300', '20') },
  { name: 'lab-off-chart', ...EMPTY_LAB, prepare: enterBrew('8.5', '36', '18') },
  { name: 'lab-invalid', ...EMPTY_LAB, prepare: enterBrew('135', '1250.5', '20') },
  { name: 'lab-espresso', ...USED_LAB, path: '/tools/lab?extractionId=extraction-1' },
  { name: 'lab-history', ...USED_LAB, prepare: (page) => press(page, 'History') },
  { name: 'lab-history-empty', ...EMPTY_LAB, prepare: (page) => press(page, 'History') },
  { name: 'lab-water-empty', ...EMPTY_LAB, prepare: openWater },
  {
    name: 'lab-water',
    ...EMPTY_LAB,
    async prepare(page) {
      await openWater(page);
      await fillFields(page, { Hardness: '210', Alkalinity: '38', TDS: '150' });
      await page.getByText('Your water').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'lab-water-history',
    ...USED_LAB,
    async prepare(page) {
      await openWater(page);
      await press(page, 'History');
    },
  },
]);
