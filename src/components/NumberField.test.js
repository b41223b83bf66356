import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { ServicesContext } from '../context/services';
import { textSize } from '../services/textSize';
import { NumberField } from './NumberField';

function renderField(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <ServicesContext value={{ textSize }}>
      <NumberField label="Dose" value="18.5" />
    </ServicesContext>
  );
  return screen.getByLabelText('Dose');
}

test('leaves the selection on focus to iOS', () => {
  expect(renderField('ios')).toHaveProp('selectTextOnFocus', true);
});

test('does not let Android select the text again when the input resizes', () => {
  expect(renderField('android')).toHaveProp('selectTextOnFocus', false);
});

test('selects the whole value on focus on Android', () => {
  fireEvent(renderField('android'), 'focus');

  expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(0, 4);
});
