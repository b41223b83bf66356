import { captureRef } from 'react-native-view-shot';

import { links } from '../../src/services/links';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { pdf } from './pdf';
import { photos } from './photos';
import { share } from './share';
import { textSize } from './textSize';

/** Stand-ins for the device capabilities that a browser lacks. They override `deviceServices`. */
export const browserServices = {
  DatePicker,
  files,
  links: { ...links, openSettings: async () => window.alert('A phone opens Settings here.') },
  mail: { getIsAvailable: async () => false },
  pdf,
  photos,
  share,
  textSize,
  viewCapture: {
    captureView: (viewRef) => captureRef(viewRef, { format: 'jpg', result: 'data-uri' }),
  },
};
