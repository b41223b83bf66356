// Paths are in HeadProfile's coordinates. `pinched` overrides `open` when the nose is closed.

const SMELL_RECEPTORS = {
  receptorPath: 'M142 88C150 82 162 83 170 87',
  nervePath: 'M156 82C156 70 160 63 168 61',
};

export const SENSES = [
  {
    id: 'sniff',
    label: 'Sniff',
    open: {
      ...SMELL_RECEPTORS,
      aromaPath: 'M58 184C66 168 100 176 104 152S112 128 122 119S138 98 152 93',
      perception: 'Jasmine',
      title: 'Orthonasal smell',
      text: 'A sniff draws aroma through the nostrils to a small patch of receptors at the top of the nose.',
    },
    pinched: {
      aromaPath: 'M58 184C66 168 100 176 104 152Q105 144 107 139',
      receptorPath: null,
      perception: 'Nothing',
      title: 'No way in',
      text: 'The aroma stops at the nostrils, so the cup has no smell at all.',
    },
  },
  {
    id: 'retronasal',
    label: 'Swallow',
    open: {
      ...SMELL_RECEPTORS,
      aromaPath: 'M184 151C194 160 202 172 207 162C213 140 196 108 162 93',
      hasSip: true,
      perception: 'Blueberry',
      title: 'Retronasal smell',
      text: 'As you swallow and breathe out, aroma rises behind the palate to the nose. You sense it as flavor in the mouth.',
    },
    pinched: {
      aromaPath: 'M184 151C194 160 202 172 207 162',
      receptorPath: null,
      perception: 'No fruit',
      title: 'The flavor disappears',
      text: 'With no air moving out through the nose, aroma stays in the throat. A cold does the same thing.',
    },
  },
  {
    id: 'taste',
    label: 'Taste',
    open: {
      receptorPath: 'M138 160h.1M148 157h.1M158 156h.1M168 157h.1M178 160h.1M186 166h.1M191 175h.1',
      nervePath: 'M176 176C214 190 244 150 236 74',
      hasSip: true,
      perception: 'Sour, bitter',
      title: 'The five tastes',
      text: 'Taste buds detect sweet, sour, bitter, salty and umami. Front, sides and back can each sense all five.',
    },
    pinched: {
      title: 'Taste still works',
      text: 'The tongue needs no airflow. Sourness and bitterness come through, with no fruit or chocolate to go with them.',
    },
  },
  {
    id: 'touch',
    label: 'Feel',
    open: {
      receptorPath: 'M138 143C156 135 180 137 194 149M138 161C156 152 180 155 190 171',
      nervePath: 'M190 142C214 134 226 110 224 74',
      hasSip: true,
      perception: 'Silky, light',
      title: 'Mouthfeel',
      text: 'Press the coffee between tongue and palate. Nerves of touch report its weight, texture and any dryness.',
    },
    pinched: {
      title: 'Mouthfeel still works',
      text: 'Body and texture are sensed by touch, and are often easier to judge with the aroma out of the way.',
    },
  },
];
