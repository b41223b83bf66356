const REFERENCE_KINDS = ['industry', 'journal'];

function findUnknownIds(ids, knownItems, location) {
  return ids
    .filter((id) => !knownItems.some((item) => item.id === id))
    .map((id) => `${location}: Unknown id ${id}`);
}

function findModuleErrors(module, { lessons, photos }) {
  const location = `content/modules.json: ${module.id}`;
  const moduleLessons = lessons.filter((lesson) => lesson.moduleId === module.id);
  const references = moduleLessons.flatMap((lesson) => lesson.references);
  const missingKinds = REFERENCE_KINDS.filter(
    (kind) => !references.some((reference) => reference.kind === kind)
  );
  return [
    ...findUnknownIds([module.coverPhotoId], photos, `${location}.coverPhotoId`),
    ...findUnknownIds(module.lessonIds, moduleLessons, `${location}.lessonIds`),
    ...missingKinds.map((kind) => `${location}: No lesson has a reference of kind ${kind}`),
  ];
}

function findLessonErrors(lesson, { modules, photos, diagrams }) {
  const module = modules.find(({ id }) => id === lesson.moduleId);
  const errors = [
    ...findUnknownIds(lesson.photoIds, photos, `${lesson.filePath}: photoIds`),
    ...findUnknownIds(lesson.diagramIds, diagrams, `${lesson.filePath}: diagramIds`),
  ];
  if (!module?.lessonIds.includes(lesson.id)) {
    errors.push(`${lesson.filePath}: Not in the lessonIds of module ${lesson.moduleId}`);
  }
  return errors;
}

/** Returns an error for each id or file name in `curriculum` that refers to nothing. */
export function findLinkErrors(curriculum, photoFileNames) {
  return [
    ...curriculum.modules.flatMap((module) => findModuleErrors(module, curriculum)),
    ...curriculum.lessons.flatMap((lesson) => findLessonErrors(lesson, curriculum)),
    ...curriculum.photos
      .filter((photo) => !photoFileNames.includes(photo.fileName))
      .map((photo) => `content/photos.json: ${photo.id}.fileName: No file ${photo.fileName}`),
  ];
}
