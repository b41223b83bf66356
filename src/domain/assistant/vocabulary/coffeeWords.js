/** Words that show a question to be about coffee or bar work, unlike "scale" or "temperature". */
export const COFFEE_WORDS = `
  acidity aeropress affogato agtron americano arabica aroma backflush barista bean bloom breve brew
  brewer burr cafe caffeine cappuccino cascara cezve chaff chemex coffee coldbrew cortado crema
  cultivar cupper cupping customer decaf degas descale dripper espresso excelsa fairtrade filter
  fines flatwhite foam frenchpress gesha gooseneck grind grinder grounds guest kalita latte latteart
  liberica longblack lungo macchiato microfoam microlot milk mocha moka mouthfeel overextract palate
  panarello peaberry percolator portafilter pourover preinfusion puck quaker refractometer ristretto
  roast roaster robusta rosetta sca shot siphon tamp tamper taster tds typica underextract v60
  variety wand wdt
`;
