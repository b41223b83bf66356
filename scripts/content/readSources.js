import fs from 'node:fs';
import path from 'node:path';

const ILLUSTRATION_DIRECTORY = 'src/diagrams/illustrations';
const DIAGRAM_SUFFIX = 'Diagram.js';

function listFiles(rootDirectory, directory, suffix) {
  return fs
    .readdirSync(path.join(rootDirectory, directory), { recursive: true })
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => `${directory}/${fileName.replaceAll(path.sep, '/')}`)
    .sort();
}

/** `DoseYieldTimeDiagram.js` has the id `dose-yield-time`. */
function getDiagramId(filePath) {
  return path
    .basename(filePath, DIAGRAM_SUFFIX)
    .replace(/(?<=.)([A-Z])/g, '-$1')
    .toLowerCase();
}

/** Reads every compiler input under `rootDirectory`, without validating it. */
export function readSources(rootDirectory) {
  const readText = (filePath) => fs.readFileSync(path.join(rootDirectory, filePath), 'utf8');

  return {
    moduleManifest: JSON.parse(readText('content/modules.json')),
    photoManifest: JSON.parse(readText('content/photos.json')),
    photoFileNames: fs.readdirSync(path.join(rootDirectory, 'assets/photos')),
    diagrams: listFiles(rootDirectory, ILLUSTRATION_DIRECTORY, DIAGRAM_SUFFIX).map((filePath) => ({
      id: getDiagramId(filePath),
      filePath,
    })),
    lessonFiles: listFiles(rootDirectory, 'content', '.md').map((filePath) => ({
      id: path.basename(filePath, '.md'),
      moduleId: path.basename(path.dirname(filePath)),
      filePath,
      source: readText(filePath),
    })),
  };
}
