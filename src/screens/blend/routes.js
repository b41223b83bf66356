import { blendModel } from '../../storage/models/blend';
import { toolInputsModel } from '../../storage/models/toolInputs';

const BLEND_ROUTE = { tabName: 'Tools', models: [blendModel], requiresPro: () => true };

export const blendRoutes = [
  {
    ...BLEND_ROUTE,
    name: 'Blend',
    path: 'tools/blend',
    optionalModels: [toolInputsModel],
    getComponent: () => require('./BlendScreen').BlendScreen,
  },
  {
    ...BLEND_ROUTE,
    name: 'SavedBlends',
    getComponent: () => require('./SavedBlendsScreen').SavedBlendsScreen,
  },
];
