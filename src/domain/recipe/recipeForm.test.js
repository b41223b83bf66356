import { BREW_METHODS } from './brewMethods';
import { createForm, lockField, readForm, setFieldText, stepField } from './recipeForm';

const ESPRESSO_FORM = createForm(BREW_METHODS.espresso.defaultRecipe);
const V60_FORM = createForm(BREW_METHODS.v60.defaultRecipe);

function getTexts(form) {
  return readForm(form).fields.map((field) => field.text);
}

test('keeps the edited text as typed', () => {
  expect(getTexts(setFieldText(ESPRESSO_FORM, 'dose', '18,5'))).toEqual(['18,5', '37', '2']);
});

test('accepts 1:2.5 as a ratio', () => {
  expect(getTexts(setFieldText(ESPRESSO_FORM, 'ratio', '1:2.5'))).toEqual(['18', '45', '1:2.5']);
});

test('changes no value when the lock moves', () => {
  const yieldLockedForm = lockField(setFieldText(V60_FORM, 'yield', '250'), 'yield');
  const form = lockField(setFieldText(yieldLockedForm, 'dose', '15'), 'dose');

  expect(getTexts(form)).toEqual(['15', '250', '16.67']);
});

test('blanks the solved field while an input is invalid', () => {
  expect(getTexts(setFieldText(ESPRESSO_FORM, 'dose', '150'))).toEqual(['150', '', '2']);
});

test('replaces invalid text when its field is solved', () => {
  const form = setFieldText(setFieldText(ESPRESSO_FORM, 'yield', 'abc'), 'ratio', '3');

  expect(readForm(form)).toMatchObject({ isValid: true, fields: [{}, { text: '54' }, {}] });
});

test('shows a solved value that is out of range with an error', () => {
  const form = setFieldText(setFieldText(ESPRESSO_FORM, 'dose', '100'), 'ratio', '25');

  expect(readForm(form)).toMatchObject({
    isValid: false,
    fields: [{}, { text: '2500', errorMessage: 'Yield must be between 1 and 2000 g.' }, {}],
  });
});

test.each(['', '0', 'abc', '1e3', '-18'])('is invalid with a dose of "%s"', (text) => {
  expect(readForm(setFieldText(ESPRESSO_FORM, 'dose', text)).isValid).toBe(false);
});

test.each([
  [1, ['30', '510', '17']],
  [-1, ['30', '495', '16.5']],
])('steps 1:16.67 in direction %d to a multiple of the step', (direction, expectedTexts) => {
  expect(getTexts(stepField(V60_FORM, 'ratio', direction))).toEqual(expectedTexts);
});

test('stops stepping at the bound', () => {
  const form = stepField(setFieldText(ESPRESSO_FORM, 'dose', '1'), 'dose', -1);

  expect(getTexts(form)).toEqual(['1', '2', '2']);
});
