import { Bean } from '../../parts/Bean';
import { Blossom, Chocolate, Cinnamon, HoneyJar, Lemon } from '../../parts/Foods';
import { Berries, Nuts, StarAnise, SugarCubes, TeaLeaves, Wheat } from './FlavorIcons';

/** `notes` maps each note's name to its color. */
function createGroup(name, Icon, color, text, notes) {
  const children = Object.entries(notes).map(([noteName, noteColor]) => ({
    name: noteName,
    color: noteColor,
    text: `As exact as the wheel gets. Write down ${noteName.toLowerCase()} only if you are sure. A broader note is fine too.`,
  }));
  return { name, Icon, color, text, children };
}

/** A tree of `{ name, color, text, children }`: families, then groups, then notes. */
export const FLAVOR_TREE = {
  name: 'Start broad',
  text: 'Sip, and ask only which family the coffee belongs to. Tap it to narrow things down.',
  children: [
    {
      name: 'Fruity',
      color: '#f09a86',
      Icon: Berries,
      text: 'Most obvious in light roasts. Is the fruit jammy like a berry, or zesty like citrus?',
      children: [
        createGroup(
          'Berry',
          Berries,
          '#e591a6',
          'Jammy and deep, and typical of natural Ethiopian coffees. Dark berries or red ones?',
          { Blueberry: '#a9a6dc', Raspberry: '#e98aab', Strawberry: '#f2958f' }
        ),
        createGroup(
          'Citrus',
          Lemon,
          '#f6bd6c',
          'Zesty and bright, and common in washed coffees. Is it sharp, sweet or a little bitter?',
          { Lemon: '#f5df6e', Orange: '#f7b05b', Grapefruit: '#f7a790' }
        ),
      ],
    },
    {
      name: 'Floral',
      color: '#d9aed2',
      Icon: Blossom,
      text: 'Delicate, and easiest to catch as you breathe out. Is it like fresh flowers, or like tea?',
      children: [
        createGroup(
          'Flower',
          Blossom,
          '#e6bfdd',
          'A perfumed lift, prized in Gesha and washed Ethiopian coffees. Which flower?',
          { Jasmine: '#f3e3ea', Rose: '#f0aec4', Lavender: '#c5b0e3' }
        ),
        createGroup(
          'Tea',
          TeaLeaves,
          '#c9b3d9',
          'Light in body, with a fragrant, gently drying finish. Which tea?',
          { 'Black tea': '#cfa58c', Chamomile: '#efdf9f', Hibiscus: '#e08fa4' }
        ),
      ],
    },
    {
      name: 'Sweet',
      color: '#f4d27a',
      Icon: HoneyJar,
      text: 'Aromas that suggest sugar, strongest in medium roasts. Is it cooked sugar, or a syrup?',
      children: [
        createGroup(
          'Sugar',
          SugarCubes,
          '#f0c88d',
          'The smell of sugar browning in a pan, built in the roaster. Is it buttery or plain?',
          { Caramel: '#e6b06b', Toffee: '#d69f66', 'Brown sugar': '#e3c29a' }
        ),
        createGroup(
          'Syrup',
          HoneyJar,
          '#f3dc8e',
          'A rounded sweetness that often comes with a smooth body. How dark is it?',
          { Honey: '#f6d66f', Maple: '#e5ad63', Molasses: '#c29468' }
        ),
      ],
    },
    {
      name: 'Nutty',
      color: '#d8b48c',
      Icon: Nuts,
      text: 'The comforting heart of most espresso blends. Does it lean toward nuts or cocoa?',
      children: [
        createGroup(
          'Nut',
          Nuts,
          '#e4c9a3',
          'Toasty and mild, and typical of Brazilian coffees. Which nut?',
          { Almond: '#efdcbc', Hazelnut: '#d6ae7f', Peanut: '#e5c68c' }
        ),
        createGroup(
          'Cocoa',
          Chocolate,
          '#c9a084',
          'Rich enough to carry through milk. Is it creamy, bittersweet or dry?',
          { Fudge: '#d9b595', Chocolate: '#bd9074', 'Cacao nib': '#c4a391' }
        ),
      ],
    },
    {
      name: 'Spicy',
      color: '#b9c98c',
      Icon: Cinnamon,
      text: 'Often found in the finish of Indonesian and Indian coffees. Is the spice warm or sharp?',
      children: [
        createGroup('Warm', Cinnamon, '#d3cf92', 'The sweet spices of a bakery. Which one?', {
          Cinnamon: '#dfa877',
          Clove: '#c09c86',
          Nutmeg: '#d9c096',
        }),
        createGroup(
          'Sharp',
          StarAnise,
          '#a9c596',
          'A spice that seems to prickle or cool. Which one?',
          {
            Pepper: '#b5b8a4',
            Ginger: '#e6d795',
            Anise: '#a9cbb0',
          }
        ),
      ],
    },
    {
      name: 'Roasty',
      color: '#bfb1a5',
      Icon: Bean,
      text: 'The taste of the roast more than the farm. Is it like baked grain, or like smoke?',
      children: [
        createGroup(
          'Grain',
          Wheat,
          '#dbcbb0',
          'Cereal and bakery flavors. Is it sweet, browned or plain?',
          { Malt: '#dfbf8b', Toast: '#cda77e', Oats: '#ebddbf' }
        ),
        createGroup(
          'Smoky',
          Bean,
          '#b3aca8',
          'A sign of a dark roast, when it covers the fruit. Is it sweet, woody or burned?',
          {
            Tobacco: '#c4a27f',
            Cedar: '#d6b198',
            Ash: '#bcb9b6',
          }
        ),
      ],
    },
  ],
};
