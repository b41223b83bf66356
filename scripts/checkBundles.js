// Fails if a production bundle in dist/ contains a module from dev/, test/ or bench/.
import fs from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|bench)\//;

function readSourcePaths(platform) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const mapFileName = fs.readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  return JSON.parse(fs.readFileSync(path.join(directory, mapFileName), 'utf8')).sources;
}

for (const platform of ['ios', 'android']) {
  const sourcePaths = readSourcePaths(platform);
  if (!sourcePaths.some((sourcePath) => /^\/?App\.js$/.test(sourcePath))) {
    throw new Error(`The ${platform} source map has no path App.js relative to the project root`);
  }
  const forbiddenPaths = sourcePaths.filter((sourcePath) =>
    FORBIDDEN_SOURCE_PATTERN.test(sourcePath)
  );
  if (forbiddenPaths.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/, test/ or bench/`);
}
