export const SUGGESTED_QUESTIONS = [
  { icon: 'cafe-outline', question: 'Why is my shot sour?' },
  { icon: 'thermometer-outline', question: 'How hot should steamed milk be?' },
  { icon: 'leaf-outline', question: 'Washed or natural process?' },
  { icon: 'snow-outline', question: 'Can I freeze coffee beans?' },
  { icon: 'water-outline', question: 'Why bloom a pour-over?' },
];

/** Offered after a refusal. */
export const COVERED_TOPICS = [
  'Dialing in espresso',
  'Steaming milk',
  'Cupping',
  'Light or dark roast',
  'Storing beans',
  'Cold brew concentrate',
];
