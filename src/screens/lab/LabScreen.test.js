import { screen } from '@testing-library/react-native';

import { press, renderApp, typeText } from '../../../test/renderApp';
import { readStoredData } from '../../../test/storage';

const PATH = '/tools/lab';

const RESULT = {
  id: 'result-1',
  brewStyle: 'filter',
  tdsPct: 1.35,
  beverageG: 300,
  doseG: 20,
  eyPct: 20.25,
  at: '2027-01-09T10:00:00.000Z',
};
const WATER_TEST = {
  id: 'water-1',
  hardnessPpm: 200,
  alkalinityPpm: 38,
  ph: null,
  tdsPpm: null,
  at: '2027-01-09T10:00:00.000Z',
};

function renderLab(data) {
  return renderApp({ path: PATH, billing: 'monthly', data });
}

async function renderWaterTab(data) {
  await renderLab(data);
  await press('Water', 'radio');
}

async function enterBrew(tdsText, beverageText, doseText) {
  await typeText('TDS', tdsText);
  await typeText('Beverage', beverageText);
  await typeText('Dose', doseText);
}

test('acceptance check 12, offline grace: Pro that expired 4 days ago locks the tool and keeps progress', async () => {
  const lessonProgress = [
    { lessonId: 'coffee-plant', opened: true, done: true, updatedAt: RESULT.at },
  ];
  await renderApp({
    path: '/tools',
    billing: 'expired',
    data: { extractionCalc: [RESULT], lessonProgress },
  });

  await press('Extraction lab, needs Pro');

  expect(screen.getByText(/Your Pro access has ended/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('TDS')).toBeNull();
  expect(await readStoredData('extractionCalc')).toEqual([RESULT]);
  expect(await readStoredData('lessonProgress')).toEqual(lessonProgress);
});

describe('extraction', () => {
  test('acceptance check 11, extraction yield: TDS 1.35, 300 g and 20 g show 20.25% in the ideal zone', async () => {
    await renderLab();

    await enterBrew('1.35', '300', '20');

    expect(screen.getByText('20.25%')).toBeOnTheScreen();
    expect(screen.getByText('Ideal')).toBeOnTheScreen();
    expect(screen.getByTestId('brew-dot')).toBeOnTheScreen();
  });

  test('disables Save result while a field is empty', async () => {
    await renderLab();

    await enterBrew('1.35', '300', '');

    expect(screen.getByRole('button', { name: 'Save result' })).toBeDisabled();
  });

  test('names the range of an invalid TDS and disables Save result', async () => {
    await renderLab();

    await enterBrew('26', '300', '20');

    expect(screen.getByText('TDS must be between 0.01 and 25%.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save result' })).toBeDisabled();
  });

  test('draws an off-chart brew as an arrow', async () => {
    await renderLab();

    await enterBrew('10', '36', '18');

    expect(screen.getByTestId('off-chart-arrow')).toBeOnTheScreen();
  });

  test('warns about a yield above 30%', async () => {
    await renderLab();

    await enterBrew('1.51', '400', '20');

    expect(screen.getByText(/Only about 30% of coffee can dissolve/)).toBeOnTheScreen();
  });

  test('stores the brew style with the result', async () => {
    await renderLab();
    await press('Espresso', 'radio');
    await enterBrew('10', '36', '18');

    await press('Save result');

    expect(await readStoredData('extractionCalc')).toMatchObject([
      { brewStyle: 'espresso', tdsPct: 10, beverageG: 36, doseG: 18, eyPct: 20 },
    ]);
  });

  test('plots saved results on the chart of their brew style', async () => {
    await renderLab({ extractionCalc: [RESULT] });

    expect(screen.getByTestId('saved-brew-dots')).toBeOnTheScreen();
  });

  test('leaves saved results off the chart of another brew style', async () => {
    await renderLab({ extractionCalc: [RESULT] });

    await press('Espresso', 'radio');

    expect(screen.queryByText(/saved results/)).toBeNull();
  });

  test('updates a reopened result in place', async () => {
    await renderLab({ extractionCalc: [RESULT] });
    await press('History');
    await press(/^20.25% extraction/);

    await typeText('TDS', '1.4');
    await press('Save result');

    expect(await readStoredData('extractionCalc')).toEqual([{ ...RESULT, tdsPct: 1.4, eyPct: 21 }]);
  });

  test('enables Save result again after the saved result is deleted', async () => {
    await renderLab();
    await enterBrew('1.35', '300', '20');
    await press('Save result');
    await press('History');

    await press('Delete 20.25% extraction');
    await press('Delete');
    await press('Measure a brew');

    expect(screen.getByRole('button', { name: 'Save result' })).toBeEnabled();
  });
});

describe('water', () => {
  test('shows blank fields as not tested and disables Save result', async () => {
    await renderWaterTab();

    expect(screen.getAllByText('Not tested')).toHaveLength(4);
    expect(screen.getByRole('button', { name: 'Save result' })).toBeDisabled();
  });

  test('passes an alkalinity of 38', async () => {
    await renderWaterTab();

    await typeText('Alkalinity', '38');

    expect(screen.getByText('Pass')).toBeOnTheScreen();
  });

  test('gives the direction and the effects of a failure', async () => {
    await renderWaterTab();

    await typeText('Hardness', '200');

    expect(screen.getByText('Fail: too high')).toBeOnTheScreen();
    expect(screen.getByText(/chalky, and scale builds up/)).toBeOnTheScreen();
  });

  test('disables Save result while any field is invalid', async () => {
    await renderWaterTab();
    await typeText('Hardness', '100');

    await typeText('pH', '15');

    expect(screen.getByText('pH must be between 0 and 14.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save result' })).toBeDisabled();
  });

  test('stores a blank field as null', async () => {
    await renderWaterTab();
    await typeText('Hardness', '0');

    await press('Save result');

    expect(await readStoredData('waterTest')).toMatchObject([
      { hardnessPpm: 0, alkalinityPpm: null, ph: null, tdsPpm: null },
    ]);
  });

  test('reopens a saved test from its history', async () => {
    await renderWaterTab({ waterTest: [WATER_TEST] });
    await press('History');

    await press(/^1 of 2 in range/);

    expect(screen.getByLabelText('Hardness')).toHaveDisplayValue('200');
  });

  test('restores the tab and its values after a restart', async () => {
    await renderWaterTab();
    await typeText('pH', '7.2');

    await renderLab();

    expect(screen.getByLabelText('pH')).toHaveDisplayValue('7.2');
  });
});
