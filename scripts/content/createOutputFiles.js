import { buildIndex } from '../../src/domain/assistant/buildIndex';

// Paths in generated `require` calls are relative to src/curriculum/generated/.
const ROOT_PATH = '../../..';

/** Returns a module of `{ id: () => require(path) }`, so that each file loads on first use. */
function createLoaderModule(entries) {
  const lines = entries.map(([id, filePath]) => `  '${id}': () => require('${filePath}'),`);
  return `export default {\n${lines.join('\n')}\n};\n`;
}

function createOutline({ modules, lessons, photos }) {
  return {
    modules: modules.map((module, index) => ({
      ...module,
      order: index + 1,
      checkQuestionIds: lessons
        .filter((lesson) => lesson.moduleId === module.id)
        .flatMap((lesson) => lesson.questions.map((question) => question.id)),
    })),
    lessons: lessons.map(({ id, moduleId, title, minutes, photoIds }) => ({
      id,
      moduleId,
      title,
      minutes,
      photoIds,
    })),
    photos,
  };
}

function createQuestionBank(lessons) {
  return lessons.flatMap(({ id, moduleId, questions }) =>
    questions.map((question) => ({ ...question, moduleId, lessonId: id }))
  );
}

/** Returns `{ [fileName]: text }` for every file in src/curriculum/generated/. */
export function createOutputFiles(curriculum) {
  const { lessons, photos, diagrams } = curriculum;
  const lessonFiles = lessons.map(({ filePath, questions, ...lesson }) => [
    `lessons/${lesson.id}.json`,
    JSON.stringify(lesson),
  ]);

  return {
    'outline.json': JSON.stringify(createOutline(curriculum)),
    'questions.json': JSON.stringify(createQuestionBank(lessons)),
    'assistantIndex.json': JSON.stringify(buildIndex(lessons)),
    'lessonLoaders.js': createLoaderModule(lessons.map(({ id }) => [id, `./lessons/${id}.json`])),
    'photoLoaders.js': createLoaderModule(
      photos.map(({ id, fileName }) => [id, `${ROOT_PATH}/assets/photos/${fileName}`])
    ),
    'diagramLoaders.js': createLoaderModule(
      diagrams.map(({ id, filePath }) => [id, `${ROOT_PATH}/${filePath}`])
    ),
    ...Object.fromEntries(lessonFiles),
  };
}
