import matter from 'gray-matter';

import { DIAGRAM_MARKER } from '../../src/curriculum/lessonFormat';
import { frontMatterSchema, validateSource } from './schemas';

const TIER_HEADINGS = { basics: 'Basics', more: 'More', deep: 'Deep' };
const WORDS_PER_MINUTE = 180;
const DIAGRAM_MINUTES = 1;

function splitTiers(markdown) {
  const [, ...sections] = markdown.split(/^# +/m);
  const textByHeading = new Map(
    sections.map((section) => {
      const [heading, ...lines] = section.split(/\r?\n/);
      return [heading.trim(), lines.join('\n').trim()];
    })
  );
  return Object.fromEntries(
    Object.entries(TIER_HEADINGS).map(([tier, heading]) => [tier, textByHeading.get(heading) ?? ''])
  );
}

function findTierErrors(tiers, filePath) {
  const errors = [];
  for (const [tier, heading] of Object.entries(TIER_HEADINGS)) {
    if (!tiers[tier]) errors.push(`${filePath}: # ${heading}: Missing or empty tier`);
    if (tiers[tier].includes('![')) {
      errors.push(`${filePath}: # ${heading}: Markdown images are unsupported; use photoIds`);
    }
  }
  return errors;
}

function estimateMinutes(tiers) {
  const wordCount = Object.values(tiers).join(' ').split(/\s+/).length;
  return Math.round(wordCount / WORDS_PER_MINUTE) + DIAGRAM_MINUTES;
}

/** Parses one lesson file. Returns `{ lesson, errors }`; `lesson` is null if there are errors. */
export function parseLesson({ id, moduleId, filePath, source }) {
  let file;
  try {
    // An options object disables gray-matter's cache, which returns empty data after a YAML error.
    file = matter(source, {});
  } catch (error) {
    return { lesson: null, errors: [`${filePath}: front matter: ${error.message}`] };
  }

  const tiers = splitTiers(file.content);
  const { output, errors } = validateSource(frontMatterSchema, file.data, filePath);
  errors.push(...findTierErrors(tiers, filePath));

  const markerCount = tiers.basics.split(DIAGRAM_MARKER).length - 1;
  if (output && markerCount !== output.diagramIds.length) {
    errors.push(`${filePath}: # Basics: Expected one ${DIAGRAM_MARKER} for each of diagramIds`);
  }
  if (errors.length > 0) return { lesson: null, errors };

  const minutes = estimateMinutes(tiers);
  return { lesson: { id, moduleId, filePath, minutes, ...output, ...tiers }, errors };
}
