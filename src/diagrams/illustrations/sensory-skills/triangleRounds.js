// A cup has a tasting `note` and `levels` of acidity, sweetness and clean finish, from 0 to 1. The
// two matching cups are described in different words, as they would be by a real taster.

/** In each round, the odd cup is the one with a `defect`. */
export const TRIANGLE_ROUNDS = [
  [
    {
      note: 'Bright and sweet, like orange and honey. The finish is long.',
      levels: [0.7, 0.8, 0.9],
    },
    {
      note: 'Some citrus, but muted. The finish is dry and a little like cardboard.',
      levels: [0.5, 0.55, 0.55],
      defect: 'Baggy',
      cause: 'Green coffee that sat too long loses its brightness and tastes of the sack.',
    },
    { note: 'Juicy citrus with a syrupy sweetness that stays with you.', levels: [0.7, 0.8, 0.9] },
  ],
  [
    { note: 'Ripe strawberry and jam, with a soft, winey finish.', levels: [0.6, 0.85, 0.8] },
    { note: 'Sweet red berries. Round, with a hint of wine at the end.', levels: [0.6, 0.85, 0.8] },
    {
      note: 'Berries at first, then something sharp, like vinegar.',
      levels: [0.85, 0.65, 0.5],
      defect: 'Over-fermented',
      cause: 'Fermentation ran too far and turned ripe fruit into vinegar.',
    },
  ],
  [
    {
      note: 'Cocoa and nuts, then a faint taste of medicine.',
      levels: [0.35, 0.6, 0.55],
      defect: 'Phenolic',
      cause:
        'A medicinal taint that can come from a single bean, which is why cuppers brew several bowls.',
    },
    { note: 'Mellow chocolate and hazelnut, with a gentle finish.', levels: [0.35, 0.7, 0.85] },
    { note: 'Soft and nutty, ending on sweet cocoa.', levels: [0.35, 0.7, 0.85] },
  ],
  [
    { note: 'Black tea and red currant. Crisp to the end.', levels: [0.8, 0.65, 0.9] },
    {
      note: 'Tart red fruit, over something earthy like raw vegetable peel.',
      levels: [0.75, 0.55, 0.6],
      defect: 'Potato',
      cause: 'One affected bean is enough. The rest of the bag is usually fine.',
    },
    { note: 'Lively red fruit, with a fresh, tea-like finish.', levels: [0.8, 0.65, 0.9] },
  ],
];
