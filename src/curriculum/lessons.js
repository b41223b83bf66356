import diagramLoaders from './generated/diagramLoaders';
import lessonLoaders from './generated/lessonLoaders';

/** Returns the lesson with its tiers and references. Each lesson is a module of its own. */
export function loadLesson(lessonId) {
  return lessonLoaders[lessonId]();
}

export function loadDiagram(diagramId) {
  return diagramLoaders[diagramId]().default;
}
