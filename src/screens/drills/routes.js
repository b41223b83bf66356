import { drillResultModel } from '../../storage/models/drillResult';
import { toolInputsModel } from '../../storage/models/toolInputs';

const SHARED_OPTIONS = {
  tabName: 'Tools',
  models: [drillResultModel],
  requiresPro: () => true,
  isAlwaysDark: true,
};

export const drillRoutes = [
  {
    ...SHARED_OPTIONS,
    name: 'Steaming',
    path: 'tools/steaming',
    optionalModels: [toolInputsModel],
    getComponent: () => require('./steaming/SteamingScreen').SteamingScreen,
  },
  {
    ...SHARED_OPTIONS,
    name: 'Rush',
    path: 'tools/rush',
    getComponent: () => require('./rush/RushScreen').RushScreen,
  },
  {
    ...SHARED_OPTIONS,
    name: 'DrillHistory',
    path: 'tools/scores/:tool',
    getComponent: () => require('./results/DrillHistoryScreen').DrillHistoryScreen,
  },
  {
    ...SHARED_OPTIONS,
    name: 'DrillResult',
    path: 'tools/score/:resultId',
    getComponent: () => require('./results/DrillResultScreen').DrillResultScreen,
  },
];
