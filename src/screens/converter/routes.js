import { toolInputsModel } from '../../storage/models/toolInputs';

export const converterRoutes = [
  {
    name: 'Converter',
    path: 'tools/converter',
    tabName: 'Tools',
    optionalModels: [toolInputsModel],
    getComponent: () => require('./ConverterScreen').ConverterScreen,
  },
];
