export const AIR_TEMPERATURE_C = 250;
export const DROP_MIN = 12.8;
export const TOTAL_MIN = 14;
export const YELLOW_MIN = 5;
export const FIRST_CRACK_MIN = 8.5;
export const SECOND_CRACK_MIN = 11.8;

export const ROAST_STAGES = [
  {
    startMin: 0,
    id: 'drying',
    title: 'Drying',
    smell: 'Grass',
    text: 'The green seed soaks up heat and gives off steam. Its color fades, but nothing browns yet.',
  },
  {
    startMin: 4,
    id: 'yellowing',
    title: 'Yellowing',
    smell: 'Hay and bread',
    text: 'Near 150 °C the surface is dry enough for browning to begin. Water keeps leaving from inside.',
  },
  {
    startMin: 6,
    id: 'browning',
    title: 'Browning',
    smell: 'Toast and nuts',
    text: 'Maillard reactions build color and aroma. The swelling bean sheds its silverskin as chaff.',
  },
  {
    startMin: FIRST_CRACK_MIN,
    id: 'firstCrack',
    title: 'First crack',
    smell: 'Sharp and sweet',
    text: 'Steam and gas split the bean with a loud pop, at about 200 °C. Development time starts here.',
  },
  {
    startMin: 9.8,
    id: 'development',
    title: 'Development',
    smell: 'Caramel',
    text: 'Grassy flavors give way to sweetness. Light and medium roasts are dropped in this stretch.',
  },
  {
    startMin: SECOND_CRACK_MIN,
    id: 'secondCrack',
    title: 'Second crack',
    smell: 'Cocoa and smoke',
    text: 'The brittle walls fracture with a fine crackle and oil seeps out. Only dark roasts go this far.',
  },
  {
    startMin: DROP_MIN,
    id: 'cooling',
    title: 'Cooling',
    smell: 'Roasted coffee',
    text: 'The beans drop into a tray, where a fan stops the roast. Left hot, they would keep darkening.',
  },
].map((stage) => ({ ...stage, start: stage.startMin / TOTAL_MIN }));
