/** Words of the trade, which are strong evidence that a lesson covers the question. */
export const SPECIALIST_WORDS = `
  acidity aeropress affogato agtron americano arabica astringency backflush bloom breve brew brewer
  burr cappuccino cascara cezve chaff channeling chemex coldbrew cortado crema cupper cupping decaf
  degas descale dripper espresso excelsa fairtrade fines flatwhite frenchpress gesha gooseneck grind
  grinder kalita latte latteart liberica limescale longblack lungo macchiato maillard microfoam
  microlot mocha moka mouthfeel overextract palate panarello peaberry percolator portafilter
  pourover preinfusion puck quaker refractometer ristretto roast roaster robusta rosetta sca shot
  siphon tamp tamper taster tds triangulation typica underextract v60 wand wdt
`;

// Questions about health, shopping or cooking use these just as often.
const BROAD_WORDS = `
  aroma barista bean cafe caffeine coffee filter foam grounds guest milk variety
`;

/** Words that show a question to be about coffee or bar work, unlike "scale" or "temperature". */
export const COFFEE_WORDS = [SPECIALIST_WORDS, BROAD_WORDS].join(' ');
