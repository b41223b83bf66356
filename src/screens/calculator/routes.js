import { recipeModel } from '../../storage/models/recipe';
import { toolInputsModel } from '../../storage/models/toolInputs';

export const calculatorRoutes = [
  {
    name: 'Calculator',
    path: 'tools/calculator',
    tabName: 'Tools',
    optionalModels: [toolInputsModel, recipeModel],
    getComponent: () => require('./CalculatorScreen').CalculatorScreen,
  },
  {
    name: 'SavedRecipes',
    path: 'tools/calculator/recipes',
    tabName: 'Tools',
    models: [recipeModel],
    getComponent: () => require('./SavedRecipesScreen').SavedRecipesScreen,
  },
];
