import { getModule } from '../../curriculum/outline';
import { PROGRESS_MODELS } from '../../hooks/useCourseProgress';
import { checkDraftModel } from '../../storage/models/checkDraft';
import { practiceItemModel } from '../../storage/models/practiceItem';

export const checkRoutes = [
  {
    name: 'Check',
    path: 'learn/:moduleId/check',
    tabName: 'Learn',
    models: PROGRESS_MODELS,
    optionalModels: [checkDraftModel, practiceItemModel],
    requiresPro: ({ moduleId }) => getModule(moduleId)?.isPro,
    getComponent: () => require('./CheckScreen').CheckScreen,
  },
  {
    name: 'CheckResult',
    path: 'results/:attemptId',
    tabName: 'Learn',
    models: PROGRESS_MODELS,
    getComponent: () => require('./ResultScreen').ResultScreen,
  },
  {
    name: 'Practice',
    path: 'practice',
    tabName: 'Learn',
    models: [practiceItemModel],
    getComponent: () => require('./PracticeScreen').PracticeScreen,
  },
];
