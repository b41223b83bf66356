import { findLinkErrors } from './findLinkErrors';
import { findQuestionErrors } from './findQuestionErrors';
import { parseLesson } from './parseLesson';
import { moduleManifestSchema, photoManifestSchema, validateSource } from './schemas';

export class ContentError extends Error {}

function throwIfErrors(errors) {
  if (errors.length > 0) throw new ContentError(errors.join('\n'));
}

/**
 * Validates the result of `readSources` and returns `{ modules, lessons, photos, diagrams }`, with
 * lessons in course order. Throws a ContentError that lists the file and field of each error.
 */
export function compileCurriculum(sources) {
  const moduleResult = validateSource(
    moduleManifestSchema,
    sources.moduleManifest,
    'content/modules.json'
  );
  const photoResult = validateSource(
    photoManifestSchema,
    sources.photoManifest,
    'content/photos.json'
  );
  const lessonResults = sources.lessonFiles.map(parseLesson);
  throwIfErrors([moduleResult, photoResult, ...lessonResults].flatMap((result) => result.errors));

  const curriculum = {
    modules: moduleResult.output,
    lessons: lessonResults.map((result) => result.lesson),
    photos: photoResult.output,
    diagrams: sources.diagrams,
  };
  throwIfErrors([
    ...findLinkErrors(curriculum, sources.photoFileNames),
    ...findQuestionErrors(curriculum.lessons),
  ]);

  const lessonIds = curriculum.modules.flatMap((module) => module.lessonIds);
  curriculum.lessons.sort((a, b) => lessonIds.indexOf(a.id) - lessonIds.indexOf(b.id));
  return curriculum;
}
