import { MATERIALS } from '../../../constants/materials';

const INGREDIENTS = {
  espresso: { label: 'Espresso', colors: [MATERIALS.coffee, MATERIALS.espresso] },
  crema: { label: 'Crema', colors: [MATERIALS.crema, MATERIALS.cremaDark] },
  // The water is drawn as it looks in the cup, tinted by the espresso.
  water: { label: 'Hot water', colors: ['#a9692f', '#c48c4c', '#a9692f'] },
  milk: { label: 'Steamed milk', colors: ['#ecd2a8', '#d9b07a'] },
  coldMilk: { label: 'Cold milk, ice', colors: [MATERIALS.milkShade, '#e2c9a4'] },
  foam: { label: 'Foam', colors: [MATERIALS.foam, MATERIALS.milk, MATERIALS.foam] },
  chocolate: { label: 'Chocolate', colors: ['#8a4a3a', '#63301f'] },
};

const DEMITASSE = { width: 80, height: 60 };
const SMALL_CUP = { width: 118, height: 84 };
const LARGE_CUP = { width: 136, height: 104 };

/** `fractions` maps each ingredient, from the bottom up, to its share of the cup's height. */
function createLayers(fractions) {
  return Object.entries(fractions).map(([id, fraction]) => ({ ...INGREDIENTS[id], fraction }));
}

export const DRINKS = [
  {
    name: 'Espresso',
    size: 'about 36 g',
    cup: DEMITASSE,
    layers: createLayers({ espresso: 0.48, crema: 0.14 }),
    text: 'A double shot on its own, and the base of every other drink here.',
  },
  {
    name: 'Macchiato',
    size: '60 to 90 ml',
    cup: DEMITASSE,
    layers: createLayers({ espresso: 0.58, foam: 0.28 }),
    text: 'Espresso marked with a spoonful of foamed milk. Check that the guest does not mean the tall kind.',
  },
  {
    name: 'Piccolo',
    size: '90 ml',
    cup: { width: 66, height: 74, isTumbler: true },
    layers: createLayers({ espresso: 0.28, milk: 0.56, foam: 0.12 }),
    text: 'A tiny latte: a single shot or a ristretto, topped up with steamed milk.',
  },
  {
    name: 'Cortado',
    size: '90 to 130 ml',
    cup: { width: 78, height: 84, isTumbler: true },
    layers: createLayers({ espresso: 0.42, milk: 0.48, foam: 0.06 }),
    text: 'Espresso cut with one to two times as much lightly textured milk.',
  },
  {
    name: 'Flat white',
    size: '150 to 180 ml',
    cup: SMALL_CUP,
    layers: createLayers({ espresso: 0.34, milk: 0.55, foam: 0.08 }),
    text: 'A double shot under about 0.5 cm of foam. With less milk than a latte, it tastes more of coffee.',
  },
  {
    name: 'Cappuccino',
    size: '150 to 180 ml',
    cup: SMALL_CUP,
    layers: createLayers({ espresso: 0.34, milk: 0.33, foam: 0.3 }),
    text: 'The same cup as a flat white, with 1.5 cm of foam or more and so less liquid milk.',
  },
  {
    name: 'Latte',
    size: '240 ml or more',
    cup: LARGE_CUP,
    layers: createLayers({ espresso: 0.25, milk: 0.59, foam: 0.13 }),
    text: 'The same shot in far more milk, under about 1 cm of foam. It is the mildest of the milk drinks.',
  },
  {
    name: 'Mocha',
    size: '240 ml or more',
    cup: LARGE_CUP,
    layers: createLayers({ chocolate: 0.14, espresso: 0.2, milk: 0.5, foam: 0.13 }),
    text: 'A latte with chocolate. Stir the chocolate into the hot espresso before you pour the milk.',
  },
  {
    name: 'Americano',
    size: 'about 240 ml',
    cup: LARGE_CUP,
    layers: createLayers({ espresso: 0.25, water: 0.65 }),
    text: 'Espresso first, then hot water, which breaks up the crema.',
  },
  {
    name: 'Long black',
    size: '150 to 180 ml',
    cup: SMALL_CUP,
    layers: createLayers({ water: 0.62, espresso: 0.21, crema: 0.08 }),
    text: 'Hot water first, then espresso on top, which keeps the crema. It is stronger than an americano.',
  },
  {
    name: 'Iced latte',
    size: 'about 350 ml',
    cup: { width: 90, height: 136, isTumbler: true },
    layers: createLayers({ coldMilk: 0.72, espresso: 0.2 }),
    hasIce: true,
    text: 'Cold, unsteamed milk, plenty of ice and a double shot. Stir any syrup into the espresso.',
  },
  {
    name: 'Red eye',
    size: '240 ml or more',
    cup: LARGE_CUP,
    layers: [
      { label: 'Filter coffee', colors: [MATERIALS.coffeeLight, '#7d4722'], fraction: 0.7 },
      ...createLayers({ espresso: 0.16, crema: 0.05 }),
    ],
    text: 'A cup of filter coffee with a shot added, for the guest who has not slept.',
  },
];
