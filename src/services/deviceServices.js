import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { locale } from './locale';
import { network } from './network';

/** The real adapter for each device capability. An entry point adds `billing`. */
export const deviceServices = {
  haptics,
  keepAwake,
  links,
  locale,
  network,
};
