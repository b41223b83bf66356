import { getModule } from '../../curriculum/outline';
import { PROGRESS_MODELS } from '../../hooks/useCourseProgress';
import { practiceItemModel } from '../../storage/models/practiceItem';

export const learnRoutes = [
  {
    name: 'Learn',
    path: 'learn',
    tabIcon: 'book',
    models: PROGRESS_MODELS,
    optionalModels: [practiceItemModel],
    getComponent: () => require('./LearnScreen').LearnScreen,
  },
  {
    name: 'Module',
    path: 'learn/:moduleId',
    tabName: 'Learn',
    models: PROGRESS_MODELS,
    requiresPro: ({ moduleId }) => getModule(moduleId)?.isPro,
    getComponent: () => require('./ModuleScreen').ModuleScreen,
  },
];
