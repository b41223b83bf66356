import { clipboard } from './clipboard';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { locale } from './locale';
import { mail } from './mail';
import { network } from './network';
import { pdf } from './pdf';
import { photos } from './photos';
import { share } from './share';
import { textSize } from './textSize';
import { viewCapture } from './viewCapture';

/** The real adapter for each device capability. An entry point adds `billing`. */
export const deviceServices = {
  clipboard,
  DatePicker,
  files,
  haptics,
  keepAwake,
  links,
  locale,
  mail,
  network,
  pdf,
  photos,
  share,
  textSize,
  viewCapture,
};
