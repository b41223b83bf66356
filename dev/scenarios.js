import { createStorage } from '../src/storage/createStorage';
import { createCourseSamples } from './samples/course';
import { createDrillSamples } from './samples/drills';
import { createLabSamples } from './samples/lab';
import { createReviewSamples } from './samples/reviews';
import { createBrewingSamples } from './samples/brewing';
import { writeModelData } from './seed';

const SCENARIOS = {
  freshInstall: () => ({}),
  courseInProgress: async (nowMs) => ({
    ...createCourseSamples(nowMs, { passedCount: 3, extraLessonCount: 3 }),
    ...createBrewingSamples(nowMs),
    ...createLabSamples(nowMs),
    ...createDrillSamples(nowMs),
    ...(await createReviewSamples(nowMs)),
  }),
  allModulesPassed: (nowMs) => createCourseSamples(nowMs, { passedCount: 8, extraLessonCount: 0 }),
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** Replaces all user data with the samples of the scenario `name`. */
export async function applyScenario(name) {
  if (!SCENARIO_NAMES.includes(name)) {
    throw new Error(`Unknown scenario ${name}; expected one of ${SCENARIO_NAMES.join(', ')}`);
  }
  await createStorage().deleteUserData();
  await writeModelData(await SCENARIOS[name](Date.now()));
}
