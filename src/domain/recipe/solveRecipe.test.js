import fc from 'fast-check';

import { BREW_METHODS, findPreset } from './brewMethods';
import {
  formatField,
  isFieldInRange,
  isRecipeInRange,
  RECIPE_FIELD_IDS,
  RECIPE_FIELDS,
} from './recipeFields';
import { createRecipe, solveRecipe } from './solveRecipe';

const ESPRESSO = BREW_METHODS.espresso.defaultRecipe;

describe('solveRecipe', () => {
  test('starts from 18 g, 36 g and 1:2 with the dose locked', () => {
    expect(ESPRESSO).toEqual({
      method: 'espresso',
      doseG: 18,
      yieldG: 36,
      ratio: 2,
      locked: 'dose',
    });
  });

  test.each([
    ['dose', 'dose', 20, { doseG: 20, yieldG: 40, ratio: 2 }],
    ['dose', 'yield', 45, { doseG: 18, yieldG: 45, ratio: 2.5 }],
    ['dose', 'ratio', 3, { doseG: 18, yieldG: 54, ratio: 3 }],
    ['yield', 'dose', 12, { doseG: 12, yieldG: 36, ratio: 3 }],
    ['yield', 'yield', 40, { doseG: 20, yieldG: 40, ratio: 2 }],
    ['yield', 'ratio', 2.5, { doseG: 14.4, yieldG: 36, ratio: 2.5 }],
    ['ratio', 'dose', 20, { doseG: 20, yieldG: 40, ratio: 2 }],
    ['ratio', 'yield', 30, { doseG: 15, yieldG: 30, ratio: 2 }],
    ['ratio', 'ratio', 3, { doseG: 18, yieldG: 54, ratio: 3 }],
  ])('with %s locked, solves a new %s of %d', (locked, fieldId, value, expected) => {
    expect(solveRecipe({ ...ESPRESSO, locked }, fieldId, value)).toMatchObject(expected);
  });

  test('displays 16.5 g at 1:2.3 as 38 g', () => {
    const recipe = solveRecipe(solveRecipe(ESPRESSO, 'dose', 16.5), 'ratio', 2.3);

    expect(formatField(recipe, 'yield')).toBe('38');
  });

  test('displays 15 g to 250 g as 1:16.67', () => {
    const recipe = createRecipe({ method: 'v60', doseG: 15, yieldG: 250 });

    expect(formatField(recipe, 'ratio')).toBe('16.67');
  });

  test('scales with the unrounded ratio', () => {
    const recipe = createRecipe({ method: 'v60', doseG: 15, yieldG: 250 });

    expect(formatField(solveRecipe(recipe, 'dose', 60), 'yield')).toBe('1000');
  });

  test('does not clamp a solved value', () => {
    expect(solveRecipe(solveRecipe(ESPRESSO, 'dose', 100), 'ratio', 25).yieldG).toBe(2500);
  });
});

describe('isFieldInRange', () => {
  test.each([
    [0.94, false],
    [1, true],
    [2000, true],
    [2000.04, true],
    [2000.05, false],
  ])('classifies a yield of %d g by its displayed value', (yieldG, expected) => {
    expect(isFieldInRange({ yieldG }, 'yield')).toBe(expected);
  });

  test('rejects a recipe with one field out of range', () => {
    expect(isRecipeInRange(solveRecipe(ESPRESSO, 'yield', 9))).toBe(false);
  });
});

describe('findPreset', () => {
  test('matches the displayed ratio', () => {
    expect(findPreset({ method: 'v60', ratio: 16.67 }).title).toBe('Classic');
  });

  test('finds none for a custom ratio', () => {
    expect(findPreset({ method: 'espresso', ratio: 2.1 })).toBeUndefined();
  });
});

describe('properties', () => {
  const fieldIdArbitrary = fc.constantFrom(...RECIPE_FIELD_IDS);
  const editArbitrary = fieldIdArbitrary.chain((fieldId) => {
    const { min, max } = RECIPE_FIELDS[fieldId];
    return fc.record({
      locked: fieldIdArbitrary,
      fieldId: fc.constant(fieldId),
      value: fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10),
    });
  });

  function applyEdit(recipe, { locked, fieldId, value }) {
    return solveRecipe({ ...recipe, locked }, fieldId, value);
  }

  test('yield equals dose × ratio after any sequence of edits', () => {
    fc.assert(
      fc.property(fc.array(editArbitrary), (edits) => {
        const { doseG, yieldG, ratio } = edits.reduce(applyEdit, ESPRESSO);

        expect((doseG * ratio) / yieldG).toBeCloseTo(1, 10);
      })
    );
  });

  test('the edited field takes the entered value', () => {
    fc.assert(
      fc.property(editArbitrary, (edit) => {
        expect(applyEdit(ESPRESSO, edit)[RECIPE_FIELDS[edit.fieldId].property]).toBe(edit.value);
      })
    );
  });

  test('an edit of another field leaves the locked field unchanged', () => {
    fc.assert(
      fc.property(editArbitrary, (edit) => {
        fc.pre(edit.locked !== edit.fieldId);
        const { property } = RECIPE_FIELDS[edit.locked];

        expect(applyEdit(ESPRESSO, edit)[property]).toBe(ESPRESSO[property]);
      })
    );
  });
});
