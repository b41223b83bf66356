import { extractionCalcModel } from '../../storage/models/extractionCalc';
import { toolInputsModel } from '../../storage/models/toolInputs';
import { waterTestModel } from '../../storage/models/waterTest';

const LAB_ROUTE = { tabName: 'Tools', requiresPro: () => true };

export const labRoutes = [
  {
    ...LAB_ROUTE,
    name: 'Lab',
    path: 'tools/lab',
    // Optional, so that one unreadable history does not block the other tab.
    optionalModels: [extractionCalcModel, waterTestModel, toolInputsModel],
    getComponent: () => require('./LabScreen').LabScreen,
  },
  {
    ...LAB_ROUTE,
    name: 'ExtractionHistory',
    models: [extractionCalcModel],
    getComponent: () => require('./ExtractionHistoryScreen').ExtractionHistoryScreen,
  },
  {
    ...LAB_ROUTE,
    name: 'WaterHistory',
    models: [waterTestModel],
    getComponent: () => require('./WaterHistoryScreen').WaterHistoryScreen,
  },
];
