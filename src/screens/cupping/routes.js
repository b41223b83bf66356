import { cuppingSessionModel } from '../../storage/models/cuppingSession';
import { reviewModel } from '../../storage/models/review';
import { toolInputsModel } from '../../storage/models/toolInputs';

export const cuppingRoutes = [
  {
    name: 'Cupping',
    path: 'tools/cupping',
    tabName: 'Tools',
    models: [cuppingSessionModel],
    optionalModels: [toolInputsModel],
    getComponent: () => require('./CuppingScreen').CuppingScreen,
  },
  {
    name: 'CuppingHistory',
    tabName: 'Tools',
    models: [cuppingSessionModel],
    optionalModels: [reviewModel],
    getComponent: () => require('./CuppingHistoryScreen').CuppingHistoryScreen,
  },
];
