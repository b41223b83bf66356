/** The line in a lesson's Basics tier that is replaced by the next entry of `diagramIds`. */
export const DIAGRAM_MARKER = '<!-- diagram -->';

export const TIER_TITLES = {
  basics: 'The basics',
  more: 'More depth',
  deep: 'The deep end',
  references: 'References',
};
