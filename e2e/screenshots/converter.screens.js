import { press, typeText } from '../support/app';
import { defineScreens } from './defineScreens';

const path = '/tools/converter';

defineScreens([
  { name: 'converter-weight', path },
  { name: 'converter-volume', path, prepare: (page) => press(page, 'Volume', 'radio') },
  {
    name: 'converter-invalid',
    path,
    async prepare(page) {
      await press(page, 'Temperature', 'radio');
      await typeText(page, 'Value', '-300');
    },
  },
]);
