import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { press, settleApp } from './renderApp';

/** Selects `value` in the PickerField named `label`. */
export async function selectOption(label, value) {
  if (Platform.OS === 'ios') await press(label);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  fireEvent(picker, 'valueChange', value);
  await settleApp();
}
