// Compiles content/ into src/curriculum/generated/. Run with `npm run content`.
import fs from 'node:fs';
import path from 'node:path';

import { compileCurriculum, ContentError } from './content/compileCurriculum';
import { createOutputFiles } from './content/createOutputFiles';
import { readSources } from './content/readSources';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/curriculum/generated');

try {
  const outputFiles = createOutputFiles(compileCurriculum(readSources(ROOT_DIRECTORY)));
  for (const [fileName, text] of Object.entries(outputFiles)) {
    const filePath = path.join(OUTPUT_DIRECTORY, fileName);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, text);
  }
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
