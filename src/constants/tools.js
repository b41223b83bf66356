/** The tools in display order. A lesson links to one by listing its `id` in `toolIds`. */
export const TOOLS = [
  {
    id: 'calculator',
    routeName: 'Calculator',
    title: 'Recipe calculator',
    summary: 'Dose, yield and ratio',
    icon: 'scale-outline',
    isPro: false,
  },
  {
    id: 'timer',
    routeName: 'Timer',
    title: 'Brew timer',
    summary: 'Stage by stage',
    icon: 'timer-outline',
    isPro: false,
  },
  {
    id: 'converter',
    routeName: 'Converter',
    title: 'Converter',
    summary: 'Weight, volume, heat',
    icon: 'swap-horizontal-outline',
    isPro: false,
  },
  {
    id: 'cupping',
    routeName: 'Cupping',
    title: 'Cupping form',
    summary: 'Score seven attributes',
    icon: 'flower-outline',
    isPro: false,
  },
  {
    id: 'blend',
    routeName: 'Blend',
    title: 'Blend builder',
    summary: 'Cost it and price it',
    icon: 'pie-chart-outline',
    isPro: true,
  },
  {
    id: 'steaming',
    routeName: 'Steaming',
    title: 'Steaming trainer',
    summary: 'Find the rhythm',
    icon: 'thermometer-outline',
    isPro: true,
  },
  {
    id: 'rush',
    routeName: 'Rush',
    title: 'Rush simulator',
    summary: '90 seconds of orders',
    icon: 'flash-outline',
    isPro: true,
  },
  {
    id: 'lab',
    routeName: 'Lab',
    title: 'Extraction lab',
    summary: 'Yield and water',
    icon: 'flask-outline',
    isPro: true,
  },
];

export const TOOL_IDS = TOOLS.map((tool) => tool.id);
