import { MODULES } from '../curriculum/outline';
import { summarizeCourse } from '../domain/learning/progress';
import { checkAttemptModel } from '../storage/models/checkAttempt';
import { lessonProgressModel } from '../storage/models/lessonProgress';
import { useModelData } from './useCollection';

/** The models that a route must list to call `useCourseProgress`. */
export const PROGRESS_MODELS = [lessonProgressModel, checkAttemptModel];

/** Returns the result of `summarizeCourse`, with the `records` and `attempts` behind it. */
export function useCourseProgress() {
  const records = useModelData(lessonProgressModel);
  const attempts = useModelData(checkAttemptModel);
  return { ...summarizeCourse(MODULES, records, attempts), records, attempts };
}
