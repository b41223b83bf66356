import { fireEvent, screen } from '@testing-library/react-native';

import { press, pressTwice, renderApp, settleApp, typeText } from '../../../test/renderApp';
import { failWrites, readStoredData } from '../../../test/storage';

const PATH = '/tools/calculator';
const GUJI = {
  id: 'guji',
  name: 'Guji',
  method: 'v60',
  doseG: 15,
  yieldG: 240,
  ratio: 16,
  locked: 'yield',
};

const getButton = (name) => screen.getByRole('button', { name });

async function renderSavedRecipes() {
  await renderApp({ path: PATH, data: { recipe: [GUJI] } });
  await press('Saved recipes');
}

describe('solving', () => {
  test('acceptance check 2, recipe calculator lock: dose 18 locked and ratio 2 show yield 36', async () => {
    await renderApp({ path: PATH });
    await typeText('Yield', '50');
    expect(screen.getByRole('radio', { name: 'Lock dose' })).toBeChecked();

    await typeText('Ratio', '2');

    expect(screen.getByLabelText('Yield')).toHaveDisplayValue('36');
  });

  test('acceptance check 3, calculator validation: dose 0 shows an error and disables Save', async () => {
    await renderApp({ path: PATH });

    await typeText('Dose', '0');

    expect(screen.getByText('Dose must be between 1 and 100 g.')).toBeOnTheScreen();
    expect(getButton('Save recipe')).toBeDisabled();
  });

  test('writes a solved value with the decimal separator of the device', async () => {
    await renderApp({ path: PATH, services: { locale: { decimalSeparator: ',' } } });

    await typeText('Ratio', '2,1');

    expect(screen.getByLabelText('Yield')).toHaveDisplayValue('37,8');
  });

  test('solves the dose when the yield is locked', async () => {
    await renderApp({ path: PATH });

    await press('Lock yield', 'radio');
    await typeText('Ratio', '2.5');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('14.4');
  });

  test('applies a preset to the current dose', async () => {
    await renderApp({ path: PATH });
    await press('Increase dose');

    await press('Lungo 1:3', 'radio');

    expect(screen.getByText('18.5 g in, 55.5 g out')).toBeOnTheScreen();
  });

  test('says that a V60 yield is the water poured', async () => {
    await renderApp({ path: PATH });

    await press('V60', 'radio');

    expect(
      screen.getByText(/Yield · water poured/, { includeHiddenElements: true })
    ).toBeOnTheScreen();
  });

  test('remembers the values of each method after a restart', async () => {
    await renderApp({ path: PATH });
    await typeText('Dose', '20');
    await press('V60', 'radio');

    await renderApp({ path: PATH });
    await press('Espresso', 'radio');

    expect(screen.getByLabelText('Yield')).toHaveDisplayValue('40');
  });

  test('ignores a malformed recipe in a deep link', async () => {
    await renderApp({ path: `${PATH}?recipe=abc` });

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('18');
  });
});

describe('saved recipes', () => {
  test('saves one named recipe on a double tap', async () => {
    await renderApp({ path: PATH });
    await press('Save recipe');
    await typeText('Recipe name', 'House');

    await pressTwice('Save');

    expect(await readStoredData('recipe')).toMatchObject([
      { name: 'House', method: 'espresso', doseG: 18, yieldG: 36, ratio: 2, locked: 'dose' },
    ]);
  });

  test('keeps the name and does not say Saved when the write fails', async () => {
    await renderApp({ path: PATH });
    await press('Save recipe');
    await typeText('Recipe name', 'House');
    const restoreWrites = failWrites('recipe');

    await press('Save');
    restoreWrites();

    expect(screen.getByLabelText('Recipe name')).toHaveDisplayValue('House');
    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('reopening a recipe discards edits to it', async () => {
    await renderSavedRecipes();
    await press(/^Guji/);
    await typeText('Dose', '20');

    await press('Saved recipes');
    await press(/^Guji/);

    expect(screen.getByText('15 g coffee, 240 g water')).toBeOnTheScreen();
  });

  test.each([
    ['Update recipe', [20]],
    ['Save as new', [15, 20]],
  ])('"%s" on a reopened recipe stores the doses %j', async (choice, expectedDosesG) => {
    await renderSavedRecipes();
    await press(/^Guji/);
    await typeText('Dose', '20');

    await press('Save recipe');
    await press(choice);
    await press('Save');

    expect((await readStoredData('recipe')).map((record) => record.doseG)).toEqual(expectedDosesG);
  });

  test('reopening a recipe keeps the values of the other methods', async () => {
    await renderApp({ path: PATH, data: { recipe: [GUJI] } });
    await typeText('Dose', '20');

    await press('Saved recipes');
    await press(/^Guji/);
    await press('Espresso', 'radio');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('20');
  });

  test('keeps a typed name when the backdrop is tapped', async () => {
    await renderSavedRecipes();
    await press('Rename Guji');
    await typeText('Recipe name', 'Guji, one cup');

    fireEvent.press(screen.getByTestId('dialog-backdrop', { includeHiddenElements: true }));
    await settleApp();

    expect(screen.getByLabelText('Recipe name')).toHaveDisplayValue('Guji, one cup');
  });

  test('renames a recipe', async () => {
    await renderSavedRecipes();

    await press('Rename Guji');
    await typeText('Recipe name', 'Sidama');
    await press('Save');

    expect(await readStoredData('recipe')).toEqual([{ ...GUJI, name: 'Sidama' }]);
  });

  test('deletes a recipe after confirmation', async () => {
    await renderSavedRecipes();

    await press('Delete Guji');
    await press('Delete');

    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  });
});

describe('Brew this', () => {
  test('opens the timer scaled to the recipe', async () => {
    await renderApp({ path: PATH });
    await press('V60', 'radio');
    await typeText('Dose', '15');

    await press('Brew this');

    expect(screen.getByRole('timer')).toHaveTextContent('2:40');
  });

  test('is disabled, with the reason, for a V60 below 1:10', async () => {
    await renderApp({ path: PATH });
    await press('V60', 'radio');

    await typeText('Ratio', '9');

    expect(getButton('Brew this')).toBeDisabled();
    expect(screen.getByText('The timer needs a ratio from 1:10 to 1:25.')).toBeOnTheScreen();
  });

  test('leaves a running timer alone unless the user replaces it', async () => {
    await renderApp({ path: PATH });
    await press('Brew this');
    await press('Start');
    await press('Go back');

    await press('Brew this');
    await press('Keep brewing');

    expect((await readStoredData('timerState')).status).toBe('running');
  });
});
