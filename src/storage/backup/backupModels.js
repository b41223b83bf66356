import { blendModel } from '../models/blend';
import { certificateModel } from '../models/certificate';
import { checkAttemptModel } from '../models/checkAttempt';
import { checkDraftModel } from '../models/checkDraft';
import { cuppingSessionModel } from '../models/cuppingSession';
import { drillResultModel } from '../models/drillResult';
import { examRequestModel } from '../models/examRequest';
import { extractionCalcModel } from '../models/extractionCalc';
import { lessonProgressModel } from '../models/lessonProgress';
import { practiceItemModel } from '../models/practiceItem';
import { recipeModel } from '../models/recipe';
import { reviewModel } from '../models/review';
import { reviewDraftModel } from '../models/reviewDraft';
import { shotRecordModel } from '../models/shotRecord';
import { toolInputsModel } from '../models/toolInputs';
import { waterTestModel } from '../models/waterTest';

/** Every model except the entitlement and the live timer: what a backup holds and a restore replaces. */
export const BACKUP_MODELS = [
  lessonProgressModel,
  checkAttemptModel,
  checkDraftModel,
  practiceItemModel,
  certificateModel,
  recipeModel,
  shotRecordModel,
  cuppingSessionModel,
  blendModel,
  drillResultModel,
  extractionCalcModel,
  waterTestModel,
  reviewModel,
  reviewDraftModel,
  examRequestModel,
  toolInputsModel,
];
