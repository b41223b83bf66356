/** The progress, from 0 to 1, at which each stage starts. */
export const STARTS = {
  dry: 0,
  pour: 0.1,
  steep: 0.26,
  break: 0.42,
  skim: 0.6,
  slurp: 0.76,
  cool: 0.9,
};

export const CUPPING_STAGES = [
  {
    id: 'dry',
    title: 'Smell the dry grounds',
    text: 'A 200 ml bowl takes 11 g, freshly ground. Give it a shake and note the fragrance.',
  },
  {
    id: 'pour',
    title: 'Pour',
    text: 'Start the timer and fill the bowl with water at about 93 °C (200 °F), wetting all the coffee.',
  },
  {
    id: 'steep',
    title: 'Wait four minutes',
    text: 'Gas from the grounds floats them into a crust. Smell it, but leave the bowl alone.',
  },
  {
    id: 'break',
    title: 'Break the crust',
    text: 'Three gentle strokes, with your nose close. The trapped aroma escapes and the grounds sink.',
  },
  {
    id: 'skim',
    title: 'Skim',
    text: 'Draw two spoons across the surface and lift off the foam, taking as little coffee as you can.',
  },
  {
    id: 'slurp',
    title: 'Slurp',
    text: 'Near 70 °C (158 °F), take half a spoonful from the top and draw it in sharply.',
  },
  {
    id: 'cool',
    title: 'Taste again as it cools',
    text: 'The settled grounds barely extract now. Acidity, sweetness and any flaws become clearer.',
  },
].map((stage) => ({ ...stage, start: STARTS[stage.id] }));
