import {
  BlindBasket,
  Burr,
  DripTray,
  FilterCartridge,
  FlushedGroup,
  Gasket,
  PurgedWand,
  ShowerScreen,
  WashedHopper,
  WipedBasket,
} from './CleaningCloseUps';

/** A job's `marker` is the canvas position of its part, and `x` is the center of its close-up. */
export const CLEANING_INTERVALS = [
  {
    value: 'drink',
    label: 'Drink',
    title: 'After every drink',
    text: 'A few seconds each time. Milk and coffee oil wipe off while they are fresh, and bake on if they wait.',
    jobs: [
      { label: 'Wipe, purge', CloseUp: PurgedWand, marker: [101, 120], x: 50 },
      { label: 'Flush group', CloseUp: FlushedGroup, marker: [146, 89], x: 150 },
      { label: 'Wipe basket', CloseUp: WipedBasket, marker: [168, 106], x: 250 },
    ],
  },
  {
    value: 'close',
    label: 'Day',
    title: 'At every close',
    text: 'Detergent lifts the day’s oils before they turn rancid. Soak the baskets too, then rinse everything well.',
    jobs: [
      { label: 'Wash tray', CloseUp: DripTray, marker: [112, 148], x: 50 },
      { label: 'Scrub screen', CloseUp: ShowerScreen, marker: [150, 97], x: 150 },
      { label: 'Backflush', CloseUp: BlindBasket, marker: [172, 106], x: 250 },
    ],
  },
  {
    value: 'week',
    label: 'Week',
    title: 'Every week',
    text: 'Unplug the grinder. The hopper can be washed and dried, but the burrs are only brushed: water rusts them.',
    jobs: [
      { label: 'Wash hopper', CloseUp: WashedHopper, marker: [24, 40], x: 50 },
      { label: 'Brush burrs', CloseUp: Burr, marker: [54, 88], x: 150 },
    ],
  },
  {
    value: 'months',
    label: 'Quarter',
    title: 'Every few months',
    text: 'A hard, cracked gasket leaks around the portafilter, and a spent water filter lets scale into the boiler.',
    jobs: [
      { label: 'Check gasket', CloseUp: Gasket, marker: [160, 96], x: 150 },
      { label: 'Check filter', CloseUp: FilterCartridge, marker: [274, 156], x: 250 },
    ],
  },
];
