// `x`, `y`, `width` and `height` are a field's centered frame. `linkId` is its supply chain link.
const FULL_WIDTH = { x: 102, width: 172, height: 52 };
const LEFT_HALF = { x: 59, width: 86, height: 52 };
const RIGHT_HALF = { x: 145, width: 86, height: 52 };

export const BAG_LABEL_FIELDS = [
  {
    id: 'producer',
    ...FULL_WIDTH,
    y: 100,
    lines: ['Finca El Mirador', 'Huila, Colombia'],
    linkId: 'farm',
    title: 'Farm and region',
    text: 'The heart of traceability. A named farm can be checked, while a country alone covers thousands of them.',
  },
  {
    id: 'variety',
    ...LEFT_HALF,
    y: 152,
    lines: ['Caturra', '1,750 m'],
    linkId: 'farm',
    title: 'Variety and altitude',
    text: 'What the farmer planted, and where. A high farm hints at a dense bean and a bright cup.',
  },
  {
    id: 'process',
    ...RIGHT_HALF,
    y: 152,
    lines: ['Washed', 'Sun dried'],
    linkId: 'mill',
    title: 'Process',
    text: 'How the mill took the fruit off the seed. It is one of the best clues to how the coffee will taste.',
  },
  {
    id: 'lot',
    ...LEFT_HALF,
    y: 204,
    lines: ['Lot 14', 'Main crop'],
    linkId: 'trade',
    title: 'Lot and harvest',
    text: 'The number follows the sacks through exporter and importer, so this coffee is never mixed with another.',
  },
  {
    id: 'certification',
    ...RIGHT_HALF,
    y: 204,
    lines: ['Organic', 'Certified'],
    linkId: 'farm',
    title: 'Certification',
    text: 'An inspector checked how the coffee was farmed. The mark says nothing about its flavor.',
  },
  {
    id: 'notes',
    ...FULL_WIDTH,
    y: 256,
    lines: ['Caramel, red apple', 'Tasting notes'],
    linkId: 'roaster',
    title: 'Tasting notes',
    text: 'What the coffee reminded the roaster of. They are comparisons, and nothing has been added.',
  },
  {
    id: 'roastDate',
    ...FULL_WIDTH,
    y: 308,
    lines: ['Roasted March 4', 'Whole bean, 250 g'],
    linkId: 'roaster',
    title: 'Roast date',
    text: 'The one date that tells you how fresh the coffee is. A best-before date can be a year or more later.',
  },
];
