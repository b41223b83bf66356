import { recipeModel } from '../../storage/models/recipe';
import { shotRecordModel } from '../../storage/models/shotRecord';
import { timerStateModel } from '../../storage/models/timerState';

export const timerRoutes = [
  {
    name: 'Timer',
    path: 'tools/timer',
    tabName: 'Tools',
    isAlwaysDark: true,
    optionalModels: [timerStateModel, shotRecordModel],
    getComponent: () => require('./TimerScreen').TimerScreen,
  },
  {
    name: 'ShotForm',
    tabName: 'Tools',
    optionalModels: [shotRecordModel],
    getComponent: () => require('./shots/ShotFormScreen').ShotFormScreen,
  },
  {
    name: 'ShotLog',
    path: 'tools/timer/shots',
    tabName: 'Tools',
    models: [shotRecordModel],
    getComponent: () => require('./shots/ShotLogScreen').ShotLogScreen,
  },
  {
    name: 'Shot',
    path: 'tools/timer/shots/:shotId',
    tabName: 'Tools',
    models: [shotRecordModel],
    optionalModels: [recipeModel],
    getComponent: () => require('./shots/ShotScreen').ShotScreen,
  },
];
