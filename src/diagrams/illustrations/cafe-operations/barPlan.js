export const STATIONS = [
  {
    id: 'register',
    title: 'Register',
    x: 32,
    text: 'Where the line starts. Take the order and send the ticket along. Batch filter and pastries are served from here.',
  },
  {
    id: 'grinder',
    title: 'Grinder',
    x: 91,
    text: 'The scale, tamper and knock box sit within one reach, so preparing a puck takes no steps at all.',
  },
  {
    id: 'machine',
    title: 'Machine',
    x: 150,
    text: 'Shots on the grinder side, steam on the milk side. Two people can work here without touching elbows.',
  },
  {
    id: 'milk',
    title: 'Milk',
    x: 209,
    text: 'Jugs and the rinser sit beside the wand, with the fridge underneath. Nobody walks for a carton.',
  },
  {
    id: 'handoff',
    title: 'Handoff',
    x: 268,
    text: 'Far from the register, with lids and sugar nearby, so that waiting guests never block the line.',
  },
];

/** Indexed by head count minus 1. A barista walks between the two `span` values. */
export const CREWS = [
  {
    title: 'One barista',
    text: 'You walk the whole bar for every order, and nobody takes the next one. Finish one ticket at a time.',
    queueLength: 5,
    baristas: [{ role: 'Everything', x: 150, span: [14, 286] }],
  },
  {
    title: 'Two baristas',
    text: 'One takes orders and one makes drinks. Hands that touch cash stay off the cups, and the line starts to move.',
    queueLength: 4,
    baristas: [
      { role: 'Register', x: 32, span: [8, 56] },
      { role: 'Drinks', x: 178, span: [72, 286] },
    ],
  },
  {
    title: 'Three baristas',
    text: 'Register, shots and milk. Each drink passes from hand to hand, and nobody crosses behind anyone else.',
    queueLength: 2,
    baristas: [
      { role: 'Register', x: 32, span: [8, 56] },
      { role: 'Shots', x: 112, span: [70, 154] },
      { role: 'Milk', x: 216, span: [170, 286] },
    ],
  },
  {
    title: 'Four baristas',
    text: 'The floater hands off, restocks and clears, so the other three never have to leave their stations.',
    queueLength: 1,
    baristas: [
      { role: 'Register', x: 32, span: [8, 56] },
      { role: 'Shots', x: 112, span: [70, 154] },
      { role: 'Milk', x: 196, span: [168, 226] },
      { role: 'Floater', x: 266, span: [240, 292] },
    ],
  },
];
